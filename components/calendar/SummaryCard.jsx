import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useOnCall } from '@/hooks/onCall';
import { useOpenDays } from '@/hooks/schedules';
import { useSetupProgress } from '@/hooks/setupChecklist';
import { hasNoAssignee } from '@/lib/days';
import { formatOpenDaysAlert } from '@/lib/monthProblems';

import CalendarBanner from './CalendarBanner';
import NextStepCard from './NextStepCard';
import OnCallCard from './OnCallCard';
import SetupChecklist from './SetupChecklist';

/**
 * Shows who is on call or, in a group without a schedule, the next step that the viewer can take.
 * Below it is at most one banner. `schedule` is the visible month, once it has loaded.
 */
export default function SummaryCard({ schedule }) {
	const { activeMembers, hasPermission } = useCurrentGroup();
	const onCall = useOnCall();
	const openDays = useOpenDays().data;
	const hasCalls = !hasNoAssignee([...onCall.days, ...(schedule?.days ?? [])]);
	const isUnscheduled = Boolean(onCall.query.data) && !hasCalls;
	const setupProgress = useSetupProgress({ isUnscheduled, hasCalls });
	const needsMembers = activeMembers.length === 1;
	const hasNextStep =
		isUnscheduled && hasPermission(needsMembers ? 'manage_members' : 'edit_schedule');
	const alertLabel = hasPermission('edit_schedule') && openDays && formatOpenDaysAlert(openDays);
	return (
		<View className="px-4 pt-0.5">
			{hasNextStep ? <NextStepCard needsMembers={needsMembers} /> : <OnCallCard onCall={onCall} />}
			{alertLabel && (
				<CalendarBanner
					icon={CircleAlert}
					label={alertLabel}
					isUrgent
					onPress={() => router.navigate('/more/open-days')}
				/>
			)}
			{!alertLabel && setupProgress && <SetupChecklist progress={setupProgress} />}
		</View>
	);
}
