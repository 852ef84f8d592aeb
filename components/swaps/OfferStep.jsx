import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Footer } from '@/components/ui/footer';

import ColleagueRow from './ColleagueRow';
import StepHeader from './StepHeader';

export default function OfferStep({ choice: { call, colleagues }, creation, onSend, onBack }) {
	const recipients = colleagues.filter((colleague) => colleague.receivesOffer);
	return (
		<>
			<CardList
				sections={[{ title: 'The first to accept gets it', data: recipients }]}
				keyExtractor={(colleague) => colleague.memberId}
				renderRow={(colleague) => <ColleagueRow colleague={colleague} />}
				header={<StepHeader title="Offer to everyone" call={call} onBack={onBack} />}
			/>
			<Footer>
				<Button
					label="Send offer"
					requiresNetwork
					isLoading={creation.isPending}
					onPress={() => onSend(null)}
				/>
			</Footer>
		</>
	);
}
