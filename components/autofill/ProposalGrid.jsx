import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useCallback } from 'react';
import { View } from 'react-native';

import MonthGrid from '@/components/calendar/MonthGrid';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMonth } from '@/hooks/schedules';
import { isOverwritten } from '@/lib/autofill/days';
import { addDaysToDate } from '@/lib/dates';
import { hasCover } from '@/lib/days';

// A day gets the first marker that matches it.
const MARKERS = [
	{ icon: Pin, label: 'Pinned', matches: (day) => day.origin === 'pinned' },
	{ icon: Check, label: 'Already assigned', matches: (day) => day.origin === 'kept' },
	{ icon: RefreshCw, label: 'Overwritten', matches: isOverwritten },
	{
		icon: Clock,
		label: 'Past, counts as worked',
		matches: (day, month) => day.memberId && month.pastOpenDates.includes(day.date),
	},
];

const listMonthDates = (month) =>
	Array.from({ length: getDaysInMonth(parseISO(month)) }, (_, index) =>
		addDaysToDate(`${month}-01`, index),
	);

const findDay = (days, date) => days?.find((day) => day.date === date);

/** A ProposalDay names only the holder, so a kept day takes its covers from `savedDay`. */
function buildAssignment({ memberId, blockStartDate, origin }, positionId, savedDay) {
	const savedCall = savedDay?.assignments.find((call) => call.positionId === positionId);
	const keepsCover = origin === 'kept' && savedCall && hasCover(savedCall);
	return {
		positionId,
		memberId,
		blockStartDate,
		...(keepsCover && { segments: savedCall.segments }),
	};
}

/** `position` is undefined in a month without a slot. `onDateSelect` must be stable. */
export default function ProposalGrid({ month, position, onDateSelect }) {
	const savedDays = useMonth(month.month).data?.days;
	const handleDayPress = useCallback(({ dateString }) => onDateSelect(dateString), [onDateSelect]);
	const days = listMonthDates(month.month).map((date) => {
		const day = findDay(position?.days, date);
		return {
			date,
			assignments: day ? [buildAssignment(day, position.positionId, findDay(savedDays, date))] : [],
			holidayLabels: month.holidays
				.filter((holiday) => holiday.date === date)
				.map(({ label }) => label),
			marker: day && MARKERS.find(({ matches }) => matches(day, month)),
		};
	});
	const markers = MARKERS.filter((marker) => days.some((day) => day.marker === marker));
	return (
		<View className="-mx-2">
			<MonthGrid month={month.month} days={days} isCompact onDayPress={handleDayPress} />
			<View aria-hidden className="flex-row flex-wrap items-center justify-center gap-x-4 py-1">
				{markers.map(({ icon, label }) => (
					<View key={label} className="flex-row items-center gap-1">
						<Icon as={icon} color="muted" size={11} strokeWidth={2.4} />
						<Text className="text-xs text-muted">{label}</Text>
					</View>
				))}
				{position?.days.some((day) => day.isPinnable) && (
					<Text className="text-xs text-muted">Tap a day to pin or change it</Text>
				)}
			</View>
		</View>
	);
}
