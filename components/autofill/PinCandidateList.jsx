import { useState } from 'react';
import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import {
	MIN_SEARCHABLE_COUNT,
	NoMatchesState,
	SearchField,
	matchesSearch,
} from '@/components/ui/search-field';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCandidates } from '@/hooks/schedules';
import { listPinCandidates } from '@/lib/autofill/candidates';
import { formatDate } from '@/lib/dates';
import { formatCount } from '@/lib/text';

const HINT = 'Your choice is pinned and the rest is filled again, so other days can change.';

/** The members to whom `day` can be changed, below `header`. `onSelect` receives an id or null. */
export default function PinCandidateList({
	month,
	day,
	includesBlock,
	header,
	disabled,
	onSelect,
}) {
	const currentGroup = useCurrentGroup();
	const [searchText, setSearchText] = useState('');
	const query = useCandidates({ positionId: day.positionId, date: day.date, includesBlock });

	if (!query.data) {
		return (
			<>
				<View className="gap-3 px-4 pt-2">{header}</View>
				<QueryView query={query} />
			</>
		);
	}

	const renderCandidate = ({ member, callCount, warnings }) => (
		<ListRow
			title={member.displayName}
			subtitle={`${formatCount(callCount, 'call')} in ${formatDate(day.date, 'MMMM')}`}
			leading={<MemberAvatar member={member} />}
			disabled={disabled}
			onPress={() => onSelect(member.id)}
		>
			{warnings.map((message) => (
				<InlineWarning key={message} message={message} />
			))}
		</ListRow>
	);
	const candidates = listPinCandidates(query.data.candidates, month, day, currentGroup);
	const matches = candidates.filter(({ member }) => matchesSearch(member.displayName, searchText));
	const footer = (
		<Section hint={HINT}>
			{day.memberId && (
				<RowGroup>
					<ListRow
						title="Leave open"
						titleClassName="text-destructive"
						disabled={disabled}
						onPress={() => onSelect(null)}
					/>
				</RowGroup>
			)}
		</Section>
	);
	return (
		<>
			{candidates.length >= MIN_SEARCHABLE_COUNT && (
				<SearchField value={searchText} onChange={setSearchText} />
			)}
			<CardList
				sections={[{ title: 'Change to', data: matches }]}
				keyExtractor={({ member }) => member.id}
				renderRow={renderCandidate}
				{...(searchText ? { empty: <NoMatchesState /> } : { header, footer })}
			/>
		</>
	);
}
