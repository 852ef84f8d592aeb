import { useState } from 'react';
import { View } from 'react-native';

import CoverButton from '@/components/covers/CoverButton';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import {
	MIN_SEARCHABLE_COUNT,
	NoMatchesState,
	SearchField,
	matchesSearch,
} from '@/components/ui/search-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { hasConflict, hasCover } from '@/lib/days';

import CandidateRow from './CandidateRow';
import LatestChange from './LatestChange';

// In a longer list, the assignee and "Leave this day open" move to the top, to stay in view.
const MAX_SHORT_LIST_LENGTH = 8;
const NO_CANDIDATES_MESSAGE =
	'Nobody takes this call on this date. Check the call shares under Members.';

const buildSections = (candidates) => [
	{
		key: 'available',
		title: 'Available, best fit first',
		data: candidates.filter((candidate) => !hasConflict(candidate)),
	},
	{ key: 'conflicting', title: 'Has a conflict', data: candidates.filter(hasConflict) },
];

/** The Day Sheet's list for one position. `choices` holds the unsaved member id by position id. */
export default function CandidateList({
	blockSwitch,
	date,
	assignment,
	candidates,
	latestChange,
	choices,
	isBlock,
	onChoose,
}) {
	const { getMember } = useCurrentGroup();
	const [searchText, setSearchText] = useState('');
	const { [assignment.positionId]: selectedId = assignment.memberId, ...otherChoices } = choices;
	const isLongList = candidates.length > MAX_SHORT_LIST_LENGTH;
	const isPinned = ({ memberId }) => isLongList && memberId === assignment.memberId;

	const renderCandidate = (candidate) => (
		<CandidateRow
			key={candidate.memberId}
			candidate={candidate}
			date={date}
			isSelected={candidate.memberId === selectedId}
			isAssigned={candidate.memberId === assignment.memberId}
			otherChosenPositionId={Object.keys(otherChoices).find(
				(positionId) => otherChoices[positionId] === candidate.memberId,
			)}
			onPress={() => onChoose(candidate.memberId)}
		/>
	);

	const summary = (
		<View className="gap-3">
			<RowGroup>
				{candidates.filter(isPinned).map(renderCandidate)}
				<ChoiceRow
					title={isBlock ? 'Leave these days open' : 'Leave this day open'}
					titleClassName="text-destructive"
					isSelected={selectedId === null}
					onPress={() => onChoose(null)}
				/>
			</RowGroup>
			{latestChange && <LatestChange change={latestChange} />}
			{hasCover(assignment) && (
				<CoverButton date={date} assignment={assignment} className="-mt-2 self-start px-0" />
			)}
		</View>
	);
	const header = (blockSwitch || isLongList) && (
		<>
			{blockSwitch}
			{isLongList && summary}
		</>
	);
	const fullListProps = {
		sections: buildSections(candidates.filter((candidate) => !isPinned(candidate))),
		header,
		empty: <Callout message={NO_CANDIDATES_MESSAGE} className="mb-3" />,
		footer: isLongList ? null : summary,
	};
	const searchResultProps = {
		sections: buildSections(
			candidates.filter(({ memberId }) =>
				matchesSearch(getMember(memberId).displayName, searchText),
			),
		),
		header: blockSwitch,
		empty: <NoMatchesState />,
	};

	return (
		<>
			{candidates.length >= MIN_SEARCHABLE_COUNT && (
				<SearchField value={searchText} onChange={setSearchText} />
			)}
			<CardList
				keyExtractor={({ memberId }) => memberId}
				renderRow={renderCandidate}
				{...(searchText ? searchResultProps : fullListProps)}
			/>
		</>
	);
}
