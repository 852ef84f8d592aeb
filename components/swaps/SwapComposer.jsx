import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCreateSwap } from '@/hooks/swaps';
import { formatDate } from '@/lib/dates';
import { isWeekendBlock } from '@/lib/swaps';
import { showErrorToast, showToast } from '@/lib/toasts';

import OfferStep from './OfferStep';
import OpenSwapCard from './OpenSwapCard';
import RecipientStep from './RecipientStep';
import TradeStep from './TradeStep';

const STARTED_TEXT = {
	title: 'This shift has begun',
	message:
		'Only future calls can be swapped. If you need cover now, ask a scheduler to reassign it.',
};
const REASSIGNED_TEXT = {
	title: 'This call is no longer yours',
	message: 'It was swapped or reassigned. The Calendar shows who has it.',
};

function buildChoiceOption({ call }, index) {
	const label = isWeekendBlock(call)
		? 'Whole weekend'
		: `${formatDate(call.startDate, 'EEEE')} only`;
	return { value: index, label };
}

/** The steps of a new request: first its recipient, then its terms. */
export default function SwapComposer({ options: { hasStarted, openSwaps, choices }, onSent }) {
	const creation = useCreateSwap();
	const [choiceIndex, setChoiceIndex] = useState(0);
	// `{ choice, memberId }`, where a null memberId is an offer. A refetch never changes its call.
	const [draft, setDraft] = useState(null);
	const swapCards = openSwaps.map((swap) => <OpenSwapCard key={swap.id} swap={swap} />);

	async function sendSwap(returnCall) {
		const { choice, memberId } = draft;
		try {
			await creation.mutateAsync({ call: choice.call, recipientMemberId: memberId, returnCall });
			showToast('Request sent. The call is still yours for now.');
			onSent();
		} catch (error) {
			showErrorToast(error);
		}
	}

	if (draft) {
		const TermsStep = draft.memberId ? TradeStep : OfferStep;
		return (
			<TermsStep {...draft} creation={creation} onSend={sendSwap} onBack={() => setDraft(null)} />
		);
	}
	if (choices.length === 0) {
		return openSwaps.length > 0 ? (
			<ScrollContent>{swapCards}</ScrollContent>
		) : (
			<EmptyState icon={CalendarClock} {...(hasStarted ? STARTED_TEXT : REASSIGNED_TEXT)} />
		);
	}
	const choice = choices[choiceIndex] ?? choices[0];
	return (
		<RecipientStep choice={choice} onSelect={(memberId) => setDraft({ choice, memberId })}>
			{swapCards}
			{choices.length > 1 && (
				<SegmentedControl
					label="Days to swap"
					options={choices.map(buildChoiceOption)}
					value={choiceIndex}
					onChange={setChoiceIndex}
				/>
			)}
		</RecipientStep>
	);
}
