import { View } from 'react-native';

import MemberChip from '@/components/members/MemberChip';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';

// Chips of a shared call are half as wide, and "Open" does not fit one.
const SHORT_OPEN_LABEL = '–';
// Below this height, the outline of an open chip would cross its label.
const MIN_OUTLINE_HEIGHT = 16;

/** One call in a day cell: an item of `chips` from buildMonthChips, `height` points high. */
export default function DayChip({ chip, height, isCompact, isUnscheduled, highlightedId }) {
	const { viewer, getMember } = useCurrentGroup();
	if (!chip) {
		return <View style={{ height }} />;
	}
	const { memberIds, joinsPrevious, joinsNext, hasLabel } = chip;
	if (isUnscheduled && !memberIds.some(Boolean)) {
		return <View className="rounded-[7px] border border-dashed border-border" style={{ height }} />;
	}
	const isShared = memberIds.length > 1;
	const selectLabel = (memberId) => (isShared && !memberId ? SHORT_OPEN_LABEL : undefined);
	return (
		<View
			className={mergeClassNames(
				'flex-row gap-px',
				joinsPrevious && '-ml-[3px]',
				joinsNext && '-mr-[3px]',
			)}
			style={{ height }}
		>
			{memberIds.map((memberId, index) => (
				<MemberChip
					key={memberId}
					member={memberId ? getMember(memberId) : null}
					label={hasLabel ? selectLabel(memberId) : ''}
					isSolid={memberId === (highlightedId ?? viewer.id)}
					isMuted={Boolean(highlightedId) && memberId !== highlightedId}
					isCompact={isCompact || isShared}
					hasOutline={height >= MIN_OUTLINE_HEIGHT}
					className={[
						'h-full flex-1',
						memberId && (joinsPrevious || index > 0) && 'rounded-l-none',
						memberId && (joinsNext || index < memberIds.length - 1) && 'rounded-r-none',
					]}
				/>
			))}
		</View>
	);
}
