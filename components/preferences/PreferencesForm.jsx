import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { WEEKDAY_NAMES } from '@/lib/dates';
import { convertRankToOrder, getPreferenceValues, omitUnchangedValues } from '@/lib/preferences';

import ExcludedWeekdays from './ExcludedWeekdays';
import WeekdayRanking from './WeekdayRanking';

function RankSummary({ weekdayRank }) {
	const names = convertRankToOrder(weekdayRank).map((weekday) => WEEKDAY_NAMES[weekday]);
	return (
		<Section
			title="Preferred days, first choice first"
			hint="A member with an account ranks their own days."
		>
			<Card>
				<Text>{weekdayRank ? names.join(', ') : 'No ranking'}</Text>
			</Card>
		</Section>
	);
}

/** Shows the stored `preferences` with the unsaved `changes` applied. */
export default function PreferencesForm({ memberId, preferences, changes, onChange }) {
	const { viewer, getMember } = useCurrentGroup();
	const subject = memberId === viewer.id ? 'you' : getMember(memberId).displayName;
	const savedValues = getPreferenceValues(preferences);
	const values = { ...savedValues, ...changes };
	const changeValues = (newValues) =>
		onChange(omitUnchangedValues({ ...changes, ...newValues }, savedValues));

	return (
		<>
			{preferences.canEditRank ? (
				<>
					<Text className="text-[14px] leading-5 text-muted">
						Drag the days {subject} would rather take call to the top. Weekends and holidays are
						still shared evenly.
					</Text>
					<WeekdayRanking
						value={values.weekdayRank}
						onChange={(weekdayRank) => changeValues({ weekdayRank })}
					/>
				</>
			) : (
				<RankSummary weekdayRank={preferences.weekdayRank} />
			)}
			<ExcludedWeekdays
				exclusions={preferences.exclusions}
				value={values.excludedWeekdays}
				onChange={(excludedWeekdays) => changeValues({ excludedWeekdays })}
			/>
		</>
	);
}
