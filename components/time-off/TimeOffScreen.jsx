import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { View } from 'react-native';

import GroupScreen from '@/components/groups/GroupScreen';
import AskForRequestsSheet from '@/components/request-rounds/AskForRequestsSheet';
import RequestRoundRow from '@/components/request-rounds/RequestRoundRow';
import { OverflowMenu } from '@/components/ui/action-menu';
import { AddButton } from '@/components/ui/add-button';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { OptionPickerButton } from '@/components/ui/option-picker';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { MIN_YEAR } from '@/components/ui/year-stepper';
import { CONTENT_SIZED_CHILDREN } from '@/constants/layout';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentYear } from '@/hooks/currentYear';
import { useRequestRounds } from '@/hooks/requestRounds';
import { usePendingTimeOffCount, useTimeOff } from '@/hooks/timeOff';
import { buildRoundHref } from '@/lib/requestRounds';

import DecideSeveralSheet from './DecideSeveralSheet';
import TimeOffList from './TimeOffList';
import TimeOffSheet from './TimeOffSheet';

const SCOPE_OPTIONS = [
	{ value: 'viewer', label: 'Mine' },
	{ value: 'group', label: 'Everyone' },
];

function listPeriodOptions(currentYear) {
	const lastYear = currentYear + 1;
	const years = Array.from({ length: lastYear - MIN_YEAR + 1 }, (_, index) => lastYear - index);
	return [
		{ value: null, label: 'Upcoming' },
		...years.map((year) => ({ value: year, label: String(year) })),
	];
}

export default function TimeOffScreen() {
	const { viewer, hasPermission } = useCurrentGroup();
	const isEditor = hasPermission('edit_schedule');
	const [scope, setScope] = useState(isEditor ? 'group' : 'viewer');
	const currentYear = useCurrentYear();
	// Null lists the upcoming entries.
	const [year, setYear] = useState(null);
	const [sheetName, setSheetName] = useState(null);
	const showsMember = scope === 'group';
	const timeOffQuery = useTimeOff({
		year: year ?? undefined,
		memberId: showsMember ? undefined : viewer.id,
	});
	const rounds = useRequestRounds().data ?? [];
	const canDecideSeveral = usePendingTimeOffCount() > 1;
	const closeSheet = () => setSheetName(null);

	function includeEntryInScope(entry) {
		if (entry.memberId !== viewer.id) {
			setScope('group');
		}
	}

	const menu = isEditor && (
		<OverflowMenu
			title="Time Out"
			actions={[
				canDecideSeveral && {
					label: 'Decide several at once',
					description: 'Approve or decline waiting requests',
					icon: ListChecks,
					onPress: () => setSheetName('decisions'),
				},
				{
					label: 'Ask for requests',
					description: 'Collect everyone’s dates by a deadline',
					icon: Megaphone,
					onPress: () => setSheetName('round'),
				},
			]}
		/>
	);
	const header = rounds.length > 0 && (
		<RowGroup>
			{rounds.map((round) => (
				<RequestRoundRow
					key={round.id}
					round={round}
					onPress={() => router.push(buildRoundHref(round))}
				/>
			))}
		</RowGroup>
	);

	return (
		<GroupScreen title="Time Out" backHref="/more" action={menu} query={timeOffQuery}>
			<View
				className="flex-row flex-wrap items-center justify-between gap-x-3 px-4"
				style={CONTENT_SIZED_CHILDREN}
			>
				<SegmentedControl
					label="Members"
					options={SCOPE_OPTIONS}
					value={scope}
					onChange={setScope}
					className="min-w-[60%]"
				/>
				<OptionPickerButton
					title="Period"
					options={listPeriodOptions(currentYear)}
					value={year}
					onChange={setYear}
				/>
			</View>
			<QueryView query={timeOffQuery}>
				{() => (
					<TimeOffList
						query={timeOffQuery}
						showsMember={showsMember}
						header={header}
						empty={
							<EmptyState
								icon={Plane}
								title={year ? `No time out in ${year}` : 'No time out coming up'}
								message="Tap + to add a vacation, other days without call, or a wish. Auto-fill takes them into account."
							/>
						}
						hasAddButton
					/>
				)}
			</QueryView>
			<AddButton
				label={isEditor ? 'Add time out' : 'Request time out'}
				onPress={() => setSheetName('entry')}
			/>
			{sheetName === 'entry' && <TimeOffSheet onSaved={includeEntryInScope} onClose={closeSheet} />}
			{sheetName === 'decisions' && <DecideSeveralSheet onClose={closeSheet} />}
			{sheetName === 'round' && <AskForRequestsSheet onClose={closeSheet} />}
		</GroupScreen>
	);
}
