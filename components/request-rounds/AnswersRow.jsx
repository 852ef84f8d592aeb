import MemberAvatar from '@/components/members/MemberAvatar';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatAnswerCount, formatRoundMonths } from '@/lib/requestRounds';

const TITLE_BY_STATUS = {
	waiting: 'Not answered yet',
	no_account: 'No account, so ask them yourself',
	answered: 'Answered',
};

const renderSection = ({ title, members }) => (
	<Section key={title} title={title}>
		<RowGroup>
			{members.map((member) => (
				<ListRow
					key={member.id}
					title={member.displayName}
					leading={<MemberAvatar member={member} />}
				/>
			))}
		</RowGroup>
	</Section>
);

export default function AnswersRow({ round }) {
	const { getMember } = useCurrentGroup();
	const sections = Object.entries(TITLE_BY_STATUS).map(([key, title]) => ({
		title,
		members: round.answers
			.filter(({ status }) => status === key)
			.map(({ memberId }) => getMember(memberId)),
	}));
	const renderSheet = (closeSheet) => (
		<Sheet title="Who has answered" subtitle={formatRoundMonths(round)} onClose={closeSheet}>
			{/* A CardList would not scroll: this row lies inside another virtualized list. */}
			<ScrollContent>
				{sections.filter(({ members }) => members.length > 0).map(renderSection)}
			</ScrollContent>
		</Sheet>
	);
	return (
		<PickerRow
			title="Members"
			valueLabel={formatAnswerCount(round.answers)}
			renderSheet={renderSheet}
		/>
	);
}
