import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { View, useWindowDimensions } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

// Below this, "September 2027", its badge, Today and both arrows do not fit on one line.
const FULL_TITLE_MIN_WIDTH = 385;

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
	const { view, title, shortTitle, index, todayIndex, maxIndex, showIndex } = period;
	const isNarrow = useWindowDimensions().width < FULL_TITLE_MIN_WIDTH;
	const hasTodayButton = index !== todayIndex;
	return (
		<View className="min-h-12 flex-row items-center pl-4">
			<View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-1.5">
				<Text variant="title" role="heading" aria-live="polite">
					{isNarrow && hasTodayButton ? shortTitle : title}
				</Text>
				{months && <StatusBadge months={months} />}
			</View>
			{hasTodayButton && (
				<Button
					label="Today"
					variant="link"
					className="-mr-1.5 min-w-11 px-0"
					onPress={() => showIndex(todayIndex)}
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
		</View>
	);
}
