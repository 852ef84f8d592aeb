import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { getColumnName } from '@/lib/memberNames';

const COLUMNS = [
	{ field: 'callCount', label: 'Total', widthClass: 'min-w-[56px]' },
	{ field: 'weekendCount', label: 'Weekend', widthClass: 'min-w-[70px]' },
	{ field: 'holidayCount', label: 'Holiday', widthClass: 'min-w-[56px]' },
];

export function ProposalTallyHeader({ heading, title }) {
	return (
		<View className="gap-1 bg-background p-1.5">
			{Boolean(heading) && (
				<Text role="heading" className="font-semibold text-sm">
					{heading}
				</Text>
			)}
			{/* Hidden from screen readers: each row names its columns. */}
			<View aria-hidden className="flex-row items-end">
				<Text className="flex-1 font-medium text-xs text-muted">{title}</Text>
				{COLUMNS.map(({ label, widthClass }) => (
					<Text
						key={label}
						maxFontSizeMultiplier={COMPACT_FONT_SCALE}
						className={['text-right font-medium text-xs text-muted', widthClass]}
					>
						{label}
					</Text>
				))}
			</View>
		</View>
	);
}

/** `row` is one of the rows of buildTallyTable. */
export function ProposalTallyRow({ row: { member, kept, proposed, summary } }) {
	const descriptions = COLUMNS.map(
		({ field, label }) => `${label} ${kept[field]} plus ${proposed[field]} new`,
	);
	return (
		<View
			accessible
			role="group"
			aria-label={[member.displayName, ...descriptions, summary].filter(Boolean).join(', ')}
			className="min-h-[33px] flex-row items-center gap-2 border-t border-border px-1.5 py-1"
		>
			<MemberAvatar member={member} size={24} />
			<View className="flex-1">
				<View className="flex-row items-center">
					<Text className="min-w-0 flex-1 text-sm">{getColumnName(member)}</Text>
					{COLUMNS.map(({ field, widthClass }) => (
						<Text
							key={field}
							maxFontSizeMultiplier={COMPACT_FONT_SCALE}
							className={['pl-1 text-right text-sm', widthClass]}
						>
							{kept[field]}
							{proposed[field] > 0 && (
								<Text className="font-semibold text-sm text-tint"> +{proposed[field]}</Text>
							)}
						</Text>
					))}
				</View>
				{Boolean(summary) && <Text className="text-xs text-muted">{summary}</Text>}
			</View>
		</View>
	);
}
