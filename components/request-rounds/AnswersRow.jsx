import MemberAvatar from '@/components/members/MemberAvatar';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatAnswerCount, formatRoundMonths } from '@/lib/requestRounds';

const TITLE_BY_STATUS = {
	waiting: 'Not answered yet',
	no_account: 'No account, so ask them yourself',
	answered: 'Answered',
};

export default function AnswersRow({ round }) {
	const { getMember } = useCurrentGroup();
	const sections = Object.entries(TITLE_BY_STATUS).map(([key, title]) => ({
		key,
		title,
		data: round.answers
			.filter(({ status }) => status === key)
			.map(({ memberId }) => getMember(memberId)),
	}));
	const renderSheet = (closeSheet) => (
		<Sheet title="Who has answered" subtitle={formatRoundMonths(round)} onClose={closeSheet}>
			<CardList
				sections={sections}
				renderRow={(member) => (
					<ListRow title={member.displayName} leading={<MemberAvatar member={member} />} />
				)}
			/>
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
