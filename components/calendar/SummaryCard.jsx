import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentShift } from '@/hooks/onCall';
import { hasNoAssignee } from '@/lib/days';

import NextStepCard from './NextStepCard';
import OnCallCard from './OnCallCard';

/** Shows who is on call or, in a group without a schedule, the next step that the viewer can take. */
export default function SummaryCard({ schedule }) {
	const { activeMembers, hasPermission } = useCurrentGroup();
	const { query, currentDay, days } = useCurrentShift();
	const isUnscheduled = query.data && hasNoAssignee([...days, ...(schedule?.days ?? [])]);
	const needsMembers = activeMembers.length === 1;
	if (isUnscheduled && hasPermission(needsMembers ? 'manage_members' : 'edit_schedule')) {
		return <NextStepCard needsMembers={needsMembers} />;
	}
	return <OnCallCard day={currentDay} query={query} />;
}
