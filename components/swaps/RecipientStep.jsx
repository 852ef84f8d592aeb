import Megaphone from 'lucide-react-native/icons/megaphone';
import Users from 'lucide-react-native/icons/users';

import { RowGroup } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { buildColleagueSections, formatCallDates } from '@/lib/swaps';
import { formatCount } from '@/lib/text';

import ColleagueRow from './ColleagueRow';

const ELIGIBILITY_NOTE = 'Only colleagues who have signed in and take this call can be asked.';

/** `onSelect` receives a member id, or null for an offer. `children` appear above the list. */
export default function RecipientStep({ choice: { call, colleagues }, onSelect, children }) {
	const { activeMembers, getMember } = useCurrentGroup();
	const offerRecipientCount = colleagues.filter((colleague) => colleague.receivesOffer).length;
	const hasColleagues = colleagues.length > 0;
	const hasUnlistedMembers = hasColleagues && colleagues.length < activeMembers.length - 1;
	const header = (
		<>
			{children}
			{hasColleagues && (
				<Text variant="description">Ask a colleague to take or trade {formatCallDates(call)}.</Text>
			)}
			{offerRecipientCount > 0 && (
				<RowGroup>
					<ListRow
						title="Offer to everyone"
						subtitle={`${formatCount(offerRecipientCount, 'colleague')} can take it`}
						leading={<IconCircle icon={Megaphone} />}
						hasChevron
						onPress={() => onSelect(null)}
					/>
				</RowGroup>
			)}
		</>
	);
	return (
		<CardList
			sections={buildColleagueSections(colleagues, getMember)}
			keyExtractor={(colleague) => colleague.memberId}
			renderRow={(colleague) => (
				<ColleagueRow
					colleague={colleague}
					hasChevron
					onPress={() => onSelect(colleague.memberId)}
				/>
			)}
			header={header}
			footer={hasUnlistedMembers ? <Text variant="caption">{ELIGIBILITY_NOTE}</Text> : null}
			empty={
				<EmptyState
					icon={Users}
					title="Nobody to swap with yet"
					message={`${ELIGIBILITY_NOTE} A scheduler can reassign it in the Calendar.`}
				/>
			}
		/>
	);
}
