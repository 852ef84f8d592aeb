import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Pressable, View, useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { getMonthOfDate } from '@/lib/dates';

import MonthPickerSheet from './MonthPickerSheet';

// The title is abbreviated if it would not fit on one line with its badge, Today and both arrows.
const TITLE_CHARACTER_WIDTH = 13.2;
const CONTROLS_WIDTH = 224;

/** A week can lie in two `months` with different statuses. */
function StatusBadge({ months }) {
	const completeCount = months.filter(({ status }) => status === 'complete').length;
	if (completeCount === months.length) {
		return <Badge label="Final" icon={Lock} color="success" />;
	}
	return <Badge label={completeCount > 0 ? 'Part draft' : 'Draft'} />;
}

/** `period` comes from useCalendarPeriod; `months` is absent until they have loaded. */
export default function PeriodHeader({ period, months }) {
	const { view, title, shortTitle, index, currentIndex, maxIndex, showIndex } = period;
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const isNarrow =
		useWindowDimensions().width < title.length * TITLE_CHARACTER_WIDTH + CONTROLS_WIDTH;
	const hasTodayButton = index !== currentIndex;
	return (
		<View className="min-h-11 flex-row items-center pl-4">
			<View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
				<Pressable
					role="button"
					accessibilityHint="Opens a list of months"
					hitSlop={8}
					className="shrink flex-row items-center gap-0.5 active:opacity-60"
					onPress={() => setIsPickerOpen(true)}
				>
					<Text variant="title" role="heading" aria-live="polite" className="shrink">
						{isNarrow && hasTodayButton ? shortTitle : title}
					</Text>
					<Icon as={ChevronDown} color="muted" size={16} />
				</Pressable>
				{months && <StatusBadge months={months} />}
			</View>
			{hasTodayButton && (
				<Button
					label="Today"
					variant="link"
					className="-mr-1.5 min-w-11 px-0"
					onPress={() => showIndex(currentIndex)}
				/>
			)}
			<IconButton
				icon={ChevronLeft}
				label={`Previous ${view}`}
				disabled={index === 0}
				className="-mr-1.5"
				onPress={() => showIndex(index - 1)}
			/>
			<IconButton
				icon={ChevronRight}
				label={`Next ${view}`}
				disabled={index === maxIndex}
				onPress={() => showIndex(index + 1)}
			/>
			{isPickerOpen && (
				<MonthPickerSheet
					visibleMonth={getMonthOfDate(period.focusedDate)}
					onClose={() => setIsPickerOpen(false)}
				/>
			)}
		</View>
	);
}
