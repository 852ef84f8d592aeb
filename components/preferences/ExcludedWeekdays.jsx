import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { WEEKDAY_NAMES } from '@/lib/dates';
import { WEEKDAYS } from '@/lib/preferences';
import { formatAssignedDates } from '@/lib/timeOff';
import { showToast } from '@/lib/toasts';

const BADGE_BY_STATUS = {
	pending: { label: 'Waiting', color: 'warning' },
	approved: { label: 'Approved', color: 'success' },
	declined: { label: 'Declined', color: 'destructive' },
};

function WeekdayToggle({ name, isSelected, onPress }) {
	return (
		<Pressable
			role="checkbox"
			aria-label={`Never on ${name}`}
			aria-checked={isSelected}
			className={mergeClassNames(
				'h-11 flex-1 items-center justify-center rounded-xl active:opacity-60',
				isSelected ? 'bg-primary' : 'bg-card',
			)}
			onPress={onPress}
		>
			<Text
				maxFontSizeMultiplier={COMPACT_FONT_SCALE}
				className={['font-semibold text-sm', isSelected && 'text-white']}
			>
				{name.slice(0, 3)}
			</Text>
		</Pressable>
	);
}

function ExclusionStatusRow({ exclusion: { weekday, status, assignedDates } }) {
	return (
		<ListRow
			title={`Every ${WEEKDAY_NAMES[weekday]}`}
			trailing={<Badge {...BADGE_BY_STATUS[status]} className="bg-background" />}
		>
			{assignedDates.length > 0 && <InlineWarning message={formatAssignedDates(assignedDates)} />}
		</ListRow>
	);
}

/** `value` lists the selected weekdays. `exclusions` are the stored ones, with their status. */
export default function ExcludedWeekdays({ exclusions, value, onChange }) {
	const isEditor = useCurrentGroup().hasPermission('edit_schedule');

	function toggleWeekday(weekday) {
		if (value.includes(weekday)) {
			onChange(value.filter((item) => item !== weekday));
		} else if (value.length < WEEKDAYS.length - 1) {
			onChange([...value, weekday].sort());
		} else {
			showToast('Leave at least one day. Taking no call at all is a call share of 0%.', 'info');
		}
	}

	return (
		<>
			<Section
				title="Never on call"
				hint={
					isEditor
						? 'Auto-fill never assigns these days.'
						: 'Auto-fill never assigns you these days, unless a scheduler declines them.'
				}
			>
				<View className="flex-row gap-[3px]">
					{WEEKDAYS.map((weekday) => (
						<WeekdayToggle
							key={weekday}
							name={WEEKDAY_NAMES[weekday]}
							isSelected={value.includes(weekday)}
							onPress={() => toggleWeekday(weekday)}
						/>
					))}
				</View>
			</Section>
			{exclusions.length > 0 && (
				<RowGroup>
					{exclusions.map((exclusion) => (
						<ExclusionStatusRow key={exclusion.id} exclusion={exclusion} />
					))}
				</RowGroup>
			)}
		</>
	);
}
