import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { View } from 'react-native';

import GroupScreen from '@/components/groups/GroupScreen';
import { AddButton } from '@/components/ui/add-button';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { YearStepper } from '@/components/ui/year-stepper';
import { CONTENT_SIZED_CHILDREN } from '@/constants/layout';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentYear } from '@/hooks/currentYear';
import { useTimeOff } from '@/hooks/timeOff';
import { buildTimeOffSections } from '@/lib/timeOff';

import DeleteTimeOffAlert from './DeleteTimeOffAlert';
import TimeOffRow from './TimeOffRow';
import TimeOffSheet from './TimeOffSheet';
import WeekdayExclusionRow from './WeekdayExclusionRow';

const SCOPE_OPTIONS = [
	{ value: 'viewer', label: 'Mine' },
	{ value: 'group', label: 'Everyone' },
];
const PERIOD_OPTIONS = [
	{ value: 'upcoming', label: 'Upcoming' },
	{ value: 'year', label: 'By year' },
];

export default function TimeOffScreen() {
	const { viewer, hasPermission } = useCurrentGroup();
	const isEditor = hasPermission('edit_schedule');
	const currentYear = useCurrentYear();
	const [scope, setScope] = useState(isEditor ? 'group' : 'viewer');
	const [period, setPeriod] = useState('upcoming');
	const [year, setYear] = useState(currentYear);
	const [dialog, setDialog] = useState(null);
	const timeOffQuery = useTimeOff(period === 'year' ? year : null);
	const showsMember = scope === 'group';
	const closeDialog = () => setDialog(null);

	function includeEntryInScope(entry) {
		if (entry.memberId !== viewer.id) {
			setScope('group');
		}
	}

	function renderRow(item) {
		return 'weekday' in item ? (
			<WeekdayExclusionRow exclusion={item} showsMember={showsMember} />
		) : (
			<TimeOffRow
				entry={item}
				currentYear={currentYear}
				showsMember={showsMember}
				onEdit={() => setDialog({ name: 'editor', entry: item })}
				onDelete={() => setDialog({ name: 'deletion', entry: item })}
			/>
		);
	}

	return (
		<GroupScreen title="Time Out" backHref="/more" query={timeOffQuery}>
			<View className="gap-1 px-4 py-1">
				<View className="flex-row flex-wrap gap-2" style={CONTENT_SIZED_CHILDREN}>
					<SegmentedControl
						label="Members"
						options={SCOPE_OPTIONS}
						value={scope}
						onChange={setScope}
						className="grow"
					/>
					<SegmentedControl
						label="Period"
						options={PERIOD_OPTIONS}
						value={period}
						onChange={setPeriod}
						className="grow"
					/>
				</View>
				{period === 'year' && <YearStepper value={year} onChange={setYear} />}
			</View>
			<QueryView query={timeOffQuery}>
				{(timeOff) => (
					<CardList
						sections={buildTimeOffSections(timeOff, showsMember ? null : viewer.id)}
						renderRow={renderRow}
						empty={
							<EmptyState
								icon={Plane}
								title={period === 'year' ? `No time out in ${year}` : 'No time out coming up'}
								message="Tap + to add a vacation, CME or other days without call. Auto-fill keeps them free."
							/>
						}
						onRefresh={timeOffQuery.refetch}
						hasAddButton
					/>
				)}
			</QueryView>
			<AddButton
				label={isEditor ? 'Add time out' : 'Request time out'}
				onPress={() => setDialog({ name: 'editor' })}
			/>
			{dialog?.name === 'editor' && (
				<TimeOffSheet entry={dialog.entry} onSaved={includeEntryInScope} onClose={closeDialog} />
			)}
			{dialog?.name === 'deletion' && (
				<DeleteTimeOffAlert entry={dialog.entry} onClose={closeDialog} />
			)}
		</GroupScreen>
	);
}
