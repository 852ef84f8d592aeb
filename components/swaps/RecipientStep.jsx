import Users from 'lucide-react-native/icons/users';

import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { buildColleagueSections, formatCallDates } from '@/lib/swaps';
import { preventDateBreaks } from '@/lib/text';

import ColleagueRow from './ColleagueRow';
import OfferRow from './OfferRow';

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
				<Text variant="description">
					Ask a colleague to take or trade {preventDateBreaks(formatCallDates(call))}.
				</Text>
			)}
			<OfferRow
				title="Offer to everyone"
				recipientCount={offerRecipientCount}
				hasChevron
				onPress={() => onSelect(null)}
			/>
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
