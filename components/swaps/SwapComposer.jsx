import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCreateSwap } from '@/hooks/swaps';
import { isBlock } from '@/lib/swaps';
import { showErrorToast, showToast } from '@/state/toasts';

import BlockDayPicker from './BlockDayPicker';
import OfferStep from './OfferStep';
import OpenSwapCard from './OpenSwapCard';
import RecipientStep from './RecipientStep';
import TradeStep from './TradeStep';

const STARTED_TEXT = {
	title: 'This shift has begun',
	message: 'It can no longer be swapped, but a colleague can cover the rest of it.',
};
const REASSIGNED_TEXT = {
	title: 'This call is no longer yours',
	message: 'It was swapped or reassigned. The Calendar shows who has it.',
};

const EXTENT_OPTIONS = [
	{ value: true, label: 'Whole block' },
	{ value: false, label: 'One day' },
];

/**
 * The steps of a new request: first its recipient, then its terms. `query` has the options of `date`,
 * one of the user's `dates` in a block. `coverRow` appears at the top of the first step.
 */
export default function SwapComposer({ query, date, dates, coverRow, onDateChange, onSent }) {
	const { hasStarted, openSwaps, choices } = query.data;
	const creation = useCreateSwap();
	const [isWholeBlock, setIsWholeBlock] = useState(true);
	// `{ choice, memberId }`, where a null memberId is an offer. A refetch never changes its call.
	const [draft, setDraft] = useState(null);
	const swapCards = openSwaps.map((swap) => <OpenSwapCard key={swap.id} swap={swap} />);
	const dayPicker = <BlockDayPicker dates={dates} value={date} onChange={onDateChange} />;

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
		const requestedDates = openSwaps.flatMap((swap) => swap.call.dates);
		const isEveryDayRequested = dates.every((day) => requestedDates.includes(day));
		return (
			<ScrollContent>
				{swapCards}
				{hasStarted && coverRow}
				{!isEveryDayRequested && dayPicker}
				{openSwaps.length === 0 && (
					<EmptyState icon={CalendarClock} {...(hasStarted ? STARTED_TEXT : REASSIGNED_TEXT)} />
				)}
			</ScrollContent>
		);
	}
	const hasBlockChoice = isBlock(choices[0].call);
	const choice = isWholeBlock ? choices[0] : choices.at(-1);

	function changeExtent(value) {
		setIsWholeBlock(value);
		if (hasStarted) {
			onDateChange(choices[0].call.startDate);
		}
	}

	function selectRecipient(memberId) {
		if (!query.isPlaceholderData) {
			setDraft({ choice, memberId });
		}
	}

	return (
		<RecipientStep choice={choice} onSelect={selectRecipient}>
			{swapCards}
			{coverRow}
			{hasBlockChoice && (
				<SegmentedControl
					label="Days to swap"
					options={EXTENT_OPTIONS}
					value={isWholeBlock}
					onChange={changeExtent}
				/>
			)}
			{!(hasBlockChoice && isWholeBlock) && dayPicker}
		</RecipientStep>
	);
}
