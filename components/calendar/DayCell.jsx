import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { describeDay, hasConflict } from '@/lib/days';

import DayChip from './DayChip';

const CHIP_HEIGHTS = { large: 26, compact: 18, stacked: 14 };

function DayNumber({ day, isCurrent, isCompact }) {
	return (
		<View className="flex-row items-center justify-center">
			<View className="w-3">
				{day.marker && <Icon as={day.marker.icon} color="muted" size={11} strokeWidth={2.4} />}
				{day.assignments.some(hasConflict) && (
					<Icon as={TriangleAlert} color="warning" size={12} strokeWidth={2.4} />
				)}
			</View>
			<View
				className={mergeClassNames(
					'min-w-[22px] justify-center rounded-full',
					isCompact ? 'h-4' : 'h-[22px]',
					isCurrent && 'bg-primary',
				)}
			>
				<Text
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					className={[
						'text-center font-medium text-sm',
						isCompact && 'text-xs',
						isCurrent && 'font-semibold text-white',
					]}
				>
					{Number(day.date.slice(-2))}
				</Text>
			</View>
			<View className="w-3">
				{day.holidayLabels?.length > 0 && (
					<Icon as={Star} color="warning" size={12} strokeWidth={2.4} />
				)}
			</View>
		</View>
	);
}

function HiddenCount({ layout: { hiddenCount, hasHiddenOpenCall } }) {
	return (
		<Text
			allowFontScaling={false}
			className={['font-medium text-xs', hasHiddenOpenCall ? 'text-destructive' : 'text-muted']}
		>
			+{hiddenCount}
		</Text>
	);
}

function OutDot({ className }) {
	return <View className={mergeClassNames('h-[5px] w-[5px] rounded-full bg-outline', className)} />;
}

function DayFooter({ outCount, layout, hasHiddenCount }) {
	const hasOutText = layout.chips.length <= 1;
	return (
		<View className="min-h-2 flex-row items-center justify-center gap-1">
			{hasHiddenCount && <HiddenCount layout={layout} />}
			{outCount > 0 && !hasOutText && <OutDot />}
			{outCount > 0 && hasOutText && (
				<Text allowFontScaling={false} className="text-xs text-muted">
					{outCount} out
				</Text>
			)}
		</View>
	);
}

/** The `dayComponent` of MonthGrid. A compact cell has no footer; its marks move beside the chips. */
export default function DayCell({ date, marking, onPress }) {
	const currentGroup = useCurrentGroup();
	if (!marking) {
		return null;
	}
	const { day, layout, isCurrent, isCompact, isUnscheduled, isPressable, highlightedId } = marking;
	const outCount = day.outMemberIds?.length;
	const hasHiddenCount = layout.hiddenCount > 0 && !isUnscheduled;
	const compactSize = layout.chips.length > 1 ? 'stacked' : 'compact';
	const Container = isPressable ? Pressable : View;

	function renderChip(chip, index) {
		const regularSize = index === 0 ? 'large' : 'compact';
		const size = isCompact ? compactSize : regularSize;
		return (
			<View key={index} className={isCompact ? 'mt-px flex-row items-center' : 'mt-0.5 flex-row'}>
				<View className="flex-1">
					<DayChip
						chip={chip}
						height={CHIP_HEIGHTS[size]}
						isCompact={size !== 'large'}
						isUnscheduled={isUnscheduled}
						highlightedId={highlightedId}
					/>
				</View>
				{isCompact && hasHiddenCount && index > 0 && <HiddenCount layout={layout} />}
			</View>
		);
	}

	return (
		<Container
			accessible
			role={isPressable ? 'button' : 'img'}
			aria-label={describeDay(day, currentGroup, { isCurrent })}
			className={mergeClassNames(
				'w-full flex-1 px-[3px]',
				isCompact ? 'pt-px' : 'pt-[3px]',
				isPressable && 'active:opacity-60',
			)}
			{...(isPressable && { onPress: () => onPress(date) })}
		>
			<DayNumber day={day} isCurrent={isCurrent} isCompact={isCompact} />
			{layout.chips.map(renderChip)}
			{!isCompact && (
				<DayFooter outCount={outCount} layout={layout} hasHiddenCount={hasHiddenCount} />
			)}
			{isCompact && outCount > 0 && <OutDot className="absolute right-0.5 top-0.5" />}
		</Container>
	);
}
