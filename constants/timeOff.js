import DoorOpen from 'lucide-react-native/icons/door-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Plane from 'lucide-react-native/icons/plane';

export const TIME_OFF_TYPES = {
	vacation: { label: 'Vacation', icon: Plane, description: 'Counts as out days.' },
	out: {
		label: 'Out',
		icon: DoorOpen,
		description: 'Away for another reason. Counts as out days.',
	},
	cme: {
		label: 'CME',
		icon: GraduationCap,
		description: 'A course or conference. Counts as out days.',
	},
	no_call: {
		label: 'No call',
		icon: PhoneOff,
		description: 'At work, but no call. Doesn’t count as out days.',
	},
};
