import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { getPreferenceValues, omitUnchangedValues } from '@/lib/preferences';

import ExcludedWeekdays from './ExcludedWeekdays';
import WeekdayRanking from './WeekdayRanking';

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
			<Text variant="description">
				{preferences.canEditRank
					? `Drag the days ${subject} would rather take call to the top. Weekends and holidays are still shared evenly.`
					: `${subject} has an account and ranks their own days.`}
			</Text>
			<WeekdayRanking
				value={values.weekdayRank}
				isEditable={preferences.canEditRank}
				onChange={(weekdayRank) => changeValues({ weekdayRank })}
			/>
			<ExcludedWeekdays
				exclusions={preferences.exclusions}
				value={values.excludedWeekdays}
				onChange={(excludedWeekdays) => changeValues({ excludedWeekdays })}
			/>
		</>
	);
}
