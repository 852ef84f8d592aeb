import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { OverflowMenu } from '@/components/ui/action-menu';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDecideTimeOff } from '@/hooks/timeOff';
import { countDaysBetween, getMonthOfDate } from '@/lib/dates';
import { formatCount, joinParts } from '@/lib/text';
import { formatTimeOffDates } from '@/lib/timeOff';

import DecisionButtons, { submitDecision } from './DecisionButtons';
import RequestSummary from './RequestSummary';

export default function TimeOffRow({ entry, currentYear, showsMember, onEdit, onDelete }) {
	const member = useCurrentGroup().getMember(entry.memberId);
	const decision = useDecideTimeOff();
	const { label, icon } = TIME_OFF_TYPES[entry.type];
	const period = formatTimeOffDates(entry, currentYear);
	const dayCount = countDaysBetween(entry.startDate, entry.endDate) + 1;
	const description = `${member.displayName}, ${period}`;
	const actions = [
		entry.canEdit && { label: 'Edit', icon: Pencil, onPress: onEdit },
		entry.assignedDates.length > 0 && {
			label: 'Show the call in Calendar',
			icon: CalendarDays,
			onPress: () => router.navigate(`/?month=${getMonthOfDate(entry.assignedDates[0])}`),
		},
		entry.canDecide &&
			entry.status === 'declined' && {
				label: 'Approve',
				icon: Check,
				onPress: () => submitDecision(decision, entry, 'approved'),
			},
		entry.canDecide &&
			entry.status === 'approved' && {
				label: 'Decline',
				icon: X,
				onPress: () => submitDecision(decision, entry, 'declined'),
			},
		entry.canEdit && { label: 'Delete', icon: Trash, isDestructive: true, onPress: onDelete },
	];

	return (
		<>
			<RequestSummary
				request={entry}
				icon={icon}
				period={period}
				details={joinParts(label, formatCount(dayCount, 'day'))}
				showsMember={showsMember}
				action={<OverflowMenu title={description} actions={actions} />}
				onPress={entry.canEdit ? onEdit : undefined}
			/>
			<DecisionButtons mutation={decision} request={entry} description={description} />
		</>
	);
}
