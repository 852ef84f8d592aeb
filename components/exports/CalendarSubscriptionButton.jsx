import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';

import SubscriptionSheet from './SubscriptionSheet';

/** Opens the subscription to the user's own calls. Needs no current group. */
export default function CalendarSubscriptionButton() {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<IconButton
				icon={CalendarPlus}
				label="Add to your calendar"
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && <SubscriptionSheet onClose={() => setIsOpen(false)} />}
		</>
	);
}
