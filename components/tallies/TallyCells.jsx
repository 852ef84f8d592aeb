import { Pressable, View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { mergeClassNames } from '@/lib/classNames';
import { formatAmount } from '@/lib/tallies';
import { formatCount, joinParts } from '@/lib/text';

// The pinned column and the scrolling columns are separate views, aligned by these fixed heights.
const HEADER_CLASS = 'h-12 flex-row items-end border-b border-border pb-1.5';
const getRowClass = (row) =>
	mergeClassNames(
		'h-[46px] flex-row items-center border-b border-border active:opacity-60',
		row.isAboveFairShare && 'bg-warning-surface',
	);

function CellText({ isHighlighted, className, ...props }) {
	return (
		<Text
			numberOfLines={2}
			maxFontSizeMultiplier={COMPACT_FONT_SCALE}
			className={[
				'text-[14px] leading-4',
				isHighlighted && 'font-semibold text-warning',
				className,
			]}
			{...props}
		/>
	);
}

export function NameHeader() {
	return (
		<View className={HEADER_CLASS}>
			<CellText className="text-[12px] leading-[14px] text-muted">Member</CellText>
		</View>
	);
}

export function ValueHeaders({ columns }) {
	return (
		<View className={HEADER_CLASS}>
			{columns.map(({ key, label, width }) => (
				<CellText
					key={key}
					className="pr-2 text-right text-[12px] leading-[14px] text-muted"
					style={{ width }}
				>
					{label}
				</CellText>
			))}
		</View>
	);
}

/** Its label summarizes the whole row, since screen readers skip the scrolling columns. */
export function NameCell({ row, member, unit, onPress }) {
	const { shortName } = member;
	const label = joinParts(
		member.displayName,
		member.isRemoved && 'removed',
		formatAmount(row.callCount, 'call'),
		unit === 'point' && formatAmount(row.points, 'point'),
		row.isAboveFairShare && 'above fair share',
		formatAmount(row.weekendCount, 'weekend day'),
		formatCount(row.outDayCount, 'out day'),
	);
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={mergeClassNames(getRowClass(row), 'gap-2 pl-1.5')}
			onPress={onPress}
		>
			<MemberAvatar member={member} size={28} />
			<View className="flex-1">
				<CellText
					isHighlighted={row.isAboveFairShare}
					numberOfLines={shortName.includes(' ') && !member.isRemoved ? 2 : 1}
				>
					{shortName}
				</CellText>
				{member.isRemoved && <CellText className="text-xs text-muted">Removed</CellText>}
			</View>
		</Pressable>
	);
}

export function ValueCells({ row, columns, onPress }) {
	return (
		<Pressable accessible={false} tabIndex={-1} className={getRowClass(row)} onPress={onPress}>
			{columns.map(({ key, width, formatValue }) => (
				<CellText
					key={key}
					isHighlighted={row.isAboveFairShare}
					className="pr-2 text-right"
					style={{ width }}
				>
					{formatValue(row)}
				</CellText>
			))}
		</Pressable>
	);
}
