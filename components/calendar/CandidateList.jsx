import { View } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { hasConflict } from '@/lib/days';

import CandidateRow from './CandidateRow';
import LatestChange from './LatestChange';

/** The Day Sheet's list for one position. `choices` holds the unsaved member id by position id. */
export default function CandidateList({
	header,
	date,
	assignment,
	candidates,
	latestChange,
	choices,
	isBlock,
	onChoose,
}) {
	const { [assignment.positionId]: selectedId = assignment.memberId, ...otherChoices } = choices;
	const sections = [
		{
			key: 'available',
			title: 'Available, best fit first',
			data: candidates.filter((candidate) => !hasConflict(candidate)),
		},
		{ key: 'conflicting', title: 'Has a conflict', data: candidates.filter(hasConflict) },
	];
	return (
		<CardList
			sections={sections}
			keyExtractor={({ memberId }) => memberId}
			header={header}
			renderRow={(candidate) => (
				<CandidateRow
					candidate={candidate}
					date={date}
					isSelected={candidate.memberId === selectedId}
					isAssigned={candidate.memberId === assignment.memberId}
					otherChosenPositionId={Object.keys(otherChoices).find(
						(positionId) => otherChoices[positionId] === candidate.memberId,
					)}
					onPress={() => onChoose(candidate.memberId)}
				/>
			)}
			empty={
				<Callout
					message="Nobody takes this call on this date. Check the call shares under Members."
					className="mb-3"
				/>
			}
			footer={
				<View className="gap-3">
					<RowGroup>
						<ChoiceRow
							title={isBlock ? 'Leave these days open' : 'Leave this day open'}
							titleClassName="text-destructive"
							isSelected={selectedId === null}
							onPress={() => onChoose(null)}
						/>
					</RowGroup>
					{latestChange && <LatestChange change={latestChange} />}
				</View>
			}
		/>
	);
}
