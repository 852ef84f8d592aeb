import Lock from 'lucide-react-native/icons/lock';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import AutofillSheet from '@/components/autofill/AutofillSheet';
import { Button } from '@/components/ui/button';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { isUnscheduledMonth } from '@/lib/days';
import { hasShiftEnded } from '@/lib/shifts';

import CompleteMonthAlert from './CompleteMonthAlert';
import UnreachedMembersSheet from './UnreachedMembersSheet';

const ACTIONS = [
	{ name: 'autofill', label: 'Auto-fill month', icon: WandSparkles },
	{ name: 'complete', label: 'Mark complete', icon: Lock },
];

/** A draft needs filling while it has no call, or has open hours still to come. */
function selectNextAction(schedule, now) {
	const hasOpenHours = schedule.days
		.flatMap((day) => day.assignments.flatMap((assignment) => assignment.segments))
		.some((segment) => !segment.memberId && !hasShiftEnded(segment, now));
	return hasOpenHours || isUnscheduledMonth(schedule) ? 'autofill' : 'complete';
}

/** A scheduler's actions on a draft month. The next step is the button, and the other a link. */
export default function MonthActions({ schedule }) {
	const { activeMembers, hasPermission } = useCurrentGroup();
	const nextActionName = selectNextAction(schedule, useCurrentMinute());
	// In a group of one, NextStepCard has the primary button.
	const nextActionVariant = activeMembers.length > 1 ? 'primary' : 'secondary';
	const [openActionName, setOpenActionName] = useState(null);
	const [completion, setCompletion] = useState(null);
	const closeAction = () => setOpenActionName(null);

	function renderAction({ name, label, icon }) {
		const styleProps =
			name === nextActionName
				? { icon, variant: nextActionVariant, className: 'min-h-11 flex-1 px-2' }
				: { variant: 'link', className: 'max-w-[45%] px-2' };
		return (
			<Button
				key={name}
				label={label}
				requiresNetwork
				onPress={() => setOpenActionName(name)}
				{...styleProps}
			/>
		);
	}

	return (
		<>
			{schedule.status === 'draft' && hasPermission('edit_schedule') && (
				<View className="flex-row gap-2 px-4">{ACTIONS.map(renderAction)}</View>
			)}
			{openActionName === 'autofill' && (
				<AutofillSheet month={schedule.month} onClose={closeAction} />
			)}
			{openActionName === 'complete' && (
				<CompleteMonthAlert schedule={schedule} onUnreached={setCompletion} onClose={closeAction} />
			)}
			{completion && (
				<UnreachedMembersSheet completion={completion} onClose={() => setCompletion(null)} />
			)}
		</>
	);
}
