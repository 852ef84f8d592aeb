import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';

import { OverflowMenu } from '@/components/ui/action-menu';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useTimeOffDecision } from '@/hooks/timeOffDecision';
import { getMonthOfDate } from '@/lib/dates';
import { formatPeriod, isWishType } from '@/lib/timeOff';

import DecisionButtons from './DecisionButtons';
import EntrySummary from './EntrySummary';
import ShortageAlert from './ShortageAlert';

/** `onOpenDialog` receives `editor`, `outcomes` or `deletion`. */
export default function TimeOffRow({ entry, currentYear, showsMember, onOpenDialog }) {
	const member = useCurrentGroup().getMember(entry.memberId);
	const decision = useTimeOffDecision();
	const isWish = isWishType(entry.type);
	const description = `${member.displayName}, ${formatPeriod(entry, currentYear)}`;
	const actions = [
		entry.canEdit && { label: 'Edit', icon: Pencil, onPress: () => onOpenDialog('editor') },
		isWish && {
			label: 'Was it granted?',
			icon: ListChecks,
			onPress: () => onOpenDialog('outcomes'),
		},
		entry.assignedDates.length > 0 && {
			label: 'Show the call in Calendar',
			icon: CalendarDays,
			onPress: () => router.navigate(`/?month=${getMonthOfDate(entry.assignedDates[0])}`),
		},
		entry.canDecide &&
			entry.status === 'declined' && {
				label: 'Approve',
				icon: Check,
				onPress: () => decision.decideEntries([entry], 'approved'),
			},
		entry.canDecide &&
			entry.status === 'approved' && {
				label: 'Decline',
				icon: X,
				onPress: () => decision.decideEntries([entry], 'declined'),
			},
		entry.canEdit && {
			label: 'Delete',
			icon: Trash,
			isDestructive: true,
			onPress: () => onOpenDialog('deletion'),
		},
	];

	return (
		<>
			<EntrySummary
				entry={entry}
				currentYear={currentYear}
				showsMember={showsMember}
				action={<OverflowMenu title={description} actions={actions} />}
				onPress={entry.canEdit ? () => onOpenDialog(isWish ? 'outcomes' : 'editor') : undefined}
			/>
			{entry.canDecide && entry.status === 'pending' && (
				<DecisionButtons decision={decision} entries={[entry]} description={description} isOnCard />
			)}
			{decision.shortage && <ShortageAlert {...decision.shortage} />}
		</>
	);
}
