import DoorOpen from 'lucide-react-native/icons/door-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plane from 'lucide-react-native/icons/plane';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';

const ABSENCE_DESCRIPTION = 'Counts as out days. Calls are made up on other days.';

/** Each `description` says what the type does to fairness. */
export const TIME_OFF_TYPES = {
	vacation: { label: 'Vacation', icon: Plane, description: ABSENCE_DESCRIPTION },
	out: { label: 'Out', icon: DoorOpen, description: ABSENCE_DESCRIPTION },
	cme: { label: 'CME', icon: GraduationCap, description: ABSENCE_DESCRIPTION },
	no_call: {
		label: 'No call',
		icon: PhoneOff,
		description: 'Doesn’t count as out days. Calls are made up on other days.',
	},
	prefer_on: {
		label: 'Would like call',
		icon: ThumbsUp,
		description: 'A wish, granted if fair. Your number of calls stays the same.',
	},
	prefer_off: {
		label: 'Rather not',
		icon: ThumbsDown,
		description: 'A wish, granted if fair. Your number of calls stays the same.',
	},
};
