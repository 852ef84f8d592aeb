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

function OutDot({ className }) {
	return <View className={mergeClassNames('h-[5px] w-[5px] rounded-full bg-outline', className)} />;
}

function DayFooter({ outCount, hiddenCount, hasHiddenOpenCall, hasOutText }) {
	return (
		<View className="min-h-2 flex-row items-center justify-center gap-1">
			{hiddenCount > 0 && (
				<Text
					allowFontScaling={false}
					className={['font-medium text-xs', hasHiddenOpenCall ? 'text-destructive' : 'text-muted']}
				>
					+{hiddenCount}
				</Text>
			)}
			{outCount > 0 && !hasOutText && <OutDot />}
			{outCount > 0 && hasOutText && (
				<Text allowFontScaling={false} className="text-xs text-muted">
					{outCount} out
				</Text>
			)}
		</View>
	);
}

/** The `dayComponent` of MonthGrid. */
export default function DayCell({ date, marking, onPress }) {
	const currentGroup = useCurrentGroup();
	if (!marking) {
		return null;
	}
	const { day, layout, size, isCurrent, isUnscheduled, isPressable, highlightedId } = marking;
	const { chipHeights, hasFooter, isCompact } = size;
	const outCount = day.outMemberIds?.length;
	const Container = isPressable ? Pressable : View;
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
			<View className={isCompact ? 'mt-px gap-px' : 'mt-0.5 gap-0.5'}>
				{layout.chips.map((chip, index) => (
					<DayChip
						key={index}
						chip={chip}
						height={chipHeights[index]}
						isCompact={isCompact || index > 0}
						isUnscheduled={isUnscheduled}
						highlightedId={highlightedId}
					/>
				))}
			</View>
			{hasFooter && (
				<DayFooter
					outCount={outCount}
					hiddenCount={isUnscheduled ? 0 : layout.hiddenCount}
					hasHiddenOpenCall={layout.hasHiddenOpenCall}
					hasOutText={!isCompact && chipHeights.length === 1}
				/>
			)}
			{!hasFooter && outCount > 0 && (
				<OutDot
					className={
						day.holidayLabels?.length > 0 ? 'absolute right-0 top-0' : 'absolute right-2 top-1.5'
					}
				/>
			)}
		</Container>
	);
}
