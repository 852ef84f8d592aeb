import { useCallback, useState } from 'react';
import { View } from 'react-native';

import GroupSwitcher from '@/components/groups/GroupSwitcher';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { CONTENT_SIZED_CHILDREN } from '@/constants/layout';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { selectCalendarView, showCalendarWeek, useCalendarPeriod } from '@/hooks/calendarPeriod';
import { useIsOnline } from '@/hooks/connectivity';
import { useMonths } from '@/hooks/schedules';
import { showToast } from '@/state/toasts';

import DaySheet from './DaySheet';
import MonthView from './MonthView';
import WeekView from './WeekView';

const VIEW_OPTIONS = [
	{ value: 'month', label: 'Month' },
	{ value: 'week', label: 'Week' },
];

export default function CalendarScreen() {
	const canEdit = useCurrentGroup().hasPermission('edit_schedule');
	const isOnline = useIsOnline();
	const period = useCalendarPeriod();
	const query = useMonths(period.months);
	const [editedSlot, setEditedSlot] = useState(null);

	const openDay = useCallback(
		(date, monthStatus, positionId) => {
			if (!canEdit) {
				showCalendarWeek(date);
			} else if (monthStatus === 'complete') {
				showToast('Month is locked', 'info');
			} else if (!isOnline) {
				showToast('You can edit again when you are back online.', 'info');
			} else {
				setEditedSlot({ date, positionId });
			}
		},
		[canEdit, isOnline],
	);

	const PeriodView = period.view === 'month' ? MonthView : WeekView;
	return (
		<Screen query={query}>
			<View
				className="flex-row items-center justify-between gap-3 px-4 py-1"
				style={CONTENT_SIZED_CHILDREN}
			>
				<GroupSwitcher />
				<SegmentedControl
					label="Calendar view"
					options={VIEW_OPTIONS}
					value={period.view}
					onChange={selectCalendarView}
				/>
			</View>
			<PeriodView period={period} query={query} onDayPress={openDay} />
			{editedSlot && (
				<DaySheet
					date={editedSlot.date}
					initialPositionId={editedSlot.positionId}
					onClose={() => setEditedSlot(null)}
				/>
			)}
		</Screen>
	);
}
