import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import { View } from 'react-native';

import MonthGrid from '@/components/calendar/MonthGrid';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { addDaysToDate } from '@/lib/dates';

const KEPT_MARKER = { icon: Pin, label: 'Already assigned' };
const PAST_MARKER = { icon: Clock, label: 'Past, counts as worked' };

const listMonthDates = (month) =>
	Array.from({ length: getDaysInMonth(parseISO(month)) }, (_, index) =>
		addDaysToDate(`${month}-01`, index),
	);

function selectMarker(day, pastOpenDates) {
	if (day.origin === 'kept') {
		return KEPT_MARKER;
	}
	return day.memberId && pastOpenDates.includes(day.date) ? PAST_MARKER : undefined;
}

function buildGridDay(date, month, position) {
	const day = position?.days.find((positionDay) => positionDay.date === date);
	return {
		date,
		assignments: day ? [{ positionId: position.positionId, memberId: day.memberId }] : [],
		holidayLabels: month.holidays
			.filter((holiday) => holiday.date === date)
			.map(({ label }) => label),
		marker: day && selectMarker(day, month.pastOpenDates),
	};
}

/** `position` is undefined in a month in which no position is active. */
export default function ProposalGrid({ month, position }) {
	const days = listMonthDates(month.month).map((date) => buildGridDay(date, month, position));
	const markers = [KEPT_MARKER, PAST_MARKER].filter((marker) =>
		days.some((day) => day.marker === marker),
	);
	return (
		<View className="-mx-2">
			<MonthGrid month={month.month} days={days} isCompact />
			<View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
				{markers.map(({ icon, label }) => (
					<View key={label} className="flex-row items-center gap-1 py-1">
						<Icon as={icon} color="muted" size={11} strokeWidth={2.4} />
						<Text className="text-xs text-muted">{label}</Text>
					</View>
				))}
			</View>
		</View>
	);
}
