import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';

import MemberChip from '@/components/members/MemberChip';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { describeDay, hasConflict, isOpen, splitChipAssignments } from '@/lib/days';

function DayNumber({ day, isToday, isCompact }) {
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
					isCompact ? 'h-[18px]' : 'h-[22px]',
					isToday && 'bg-primary',
				)}
			>
				<Text
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					className={[
						'text-center font-medium text-sm',
						isCompact && 'text-xs',
						isToday && 'font-semibold text-white',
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

function DayFooter({ outCount, positionCount, hiddenAssignments }) {
	const hasText = positionCount === 1 || hiddenAssignments.length > 0;
	return (
		<View
			className={mergeClassNames(
				'flex-row items-center justify-center gap-1',
				hasText ? 'h-3.5' : 'h-2',
			)}
		>
			{hiddenAssignments.length > 0 && (
				<Text
					allowFontScaling={false}
					className={[
						'font-medium text-xs',
						hiddenAssignments.some(isOpen) ? 'text-destructive' : 'text-muted',
					]}
				>
					+{hiddenAssignments.length}
				</Text>
			)}
			{outCount > 0 && positionCount === 1 && (
				<Text allowFontScaling={false} className="text-xs text-muted">
					{outCount} out
				</Text>
			)}
			{outCount > 0 && positionCount !== 1 && (
				<View className="h-[5px] w-[5px] rounded-full bg-outline" />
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
	const { day, isToday, isCompact, isUnscheduled, isPressable } = marking;
	const { viewer, getMember } = currentGroup;
	const { visible, hidden } = splitChipAssignments(day.assignments, viewer.id);
	const Container = isPressable ? Pressable : View;
	return (
		<Container
			accessible
			role={isPressable ? 'button' : 'img'}
			aria-label={describeDay(day, currentGroup, { isToday })}
			className={mergeClassNames(
				'w-full flex-1 px-[3px] pt-px',
				isPressable && 'active:opacity-60',
			)}
			{...(isPressable && { onPress: () => onPress(date) })}
		>
			<View className="max-h-1 grow" />
			<DayNumber day={day} isToday={isToday} isCompact={isCompact} />
			{isUnscheduled ? (
				<View className="mt-0.5 h-[26px] shrink rounded-[7px] border border-dashed border-border" />
			) : (
				visible.map(({ positionId, memberId }, index) => (
					<MemberChip
						key={positionId}
						member={memberId ? getMember(memberId) : null}
						isSolid={memberId === viewer.id}
						isCompact={isCompact || index > 0}
						className="mt-0.5 min-h-[15px] shrink"
					/>
				))
			)}
			{(!isCompact || hidden.length > 0) && (
				<DayFooter
					outCount={day.outMemberIds?.length}
					positionCount={isUnscheduled ? 1 : day.assignments.length}
					hiddenAssignments={isUnscheduled ? [] : hidden}
				/>
			)}
		</Container>
	);
}
