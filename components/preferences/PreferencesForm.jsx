import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatRank } from '@/lib/preferences';

import WeekdayRanking from './WeekdayRanking';

/** Shows the stored `preferences`, or the unsaved `draft` if there is one. */
export default function PreferencesForm({ memberId, preferences, draft, onChange }) {
	const { viewer, getMember } = useCurrentGroup();
	const subject = memberId === viewer.id ? 'you' : getMember(memberId).displayName;

	function changeRank(weekdayRank) {
		const seen = draft?.seen ?? { weekdayRank: preferences.weekdayRank };
		const isStored = formatRank(weekdayRank) === formatRank(preferences.weekdayRank);
		onChange(isStored ? undefined : { memberId, weekdayRank, seen });
	}

	if (!preferences.canEditRank) {
		return (
			<Section
				title="Preferred days, first choice first"
				hint="A member with an account ranks their own days."
			>
				<Card>
					<Text>{formatRank(preferences.weekdayRank)}</Text>
				</Card>
			</Section>
		);
	}
	return (
		<>
			<Text className="text-[14px] leading-5 text-muted">
				Drag the days {subject} would rather take call to the top. Weekends and holidays are still
				shared evenly.
			</Text>
			<WeekdayRanking value={(draft ?? preferences).weekdayRank} onChange={changeRank} />
		</>
	);
}
