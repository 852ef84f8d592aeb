import { useState } from 'react';

import ColleagueRow from '@/components/swaps/ColleagueRow';
import OfferRow from '@/components/swaps/OfferRow';
import { Callout } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentMinute } from '@/hooks/clock';
import { useCoverOptionsForHours } from '@/hooks/covers';
import { buildDefaultPeriod, buildHoursInput } from '@/lib/covers';
import { isShiftInProgress } from '@/lib/shifts';
import { buildColleagueSections } from '@/lib/swaps';

import CoverFooter from './CoverFooter';
import PeriodFields from './PeriodFields';

const METHOD_OPTIONS = [
	{ value: 'request', label: 'Ask a colleague' },
	{ value: 'assignment', label: 'Assign directly' },
];
const NO_COLLEAGUE_MESSAGES = {
	request:
		'Only colleagues who have signed in and take this call can be asked. A scheduler can assign anyone.',
	assignment: 'Nobody else takes this call.',
};
const NO_HOURS_MESSAGE = 'There is nothing left to cover between these times.';

/** Picks the hours and a colleague. `methods` has `request`, `assignment` or both. */
export default function CoverForm({ slot, options, methods, header, initialAssigneeId, onSent }) {
	const { groupId, getMember } = useCurrentGroup();
	const now = useCurrentMinute();
	const [chosenMethod, setChosenMethod] = useState(
		!initialAssigneeId && options.request?.colleagues.length ? 'request' : 'assignment',
	);
	const [period, setPeriod] = useState(() =>
		buildDefaultPeriod(options, now, Boolean(initialAssigneeId)),
	);
	// A member id, or null for everyone.
	const [recipientId, setRecipientId] = useState(initialAssigneeId);
	const method = methods.includes(chosenMethod) ? chosenMethod : methods[0];
	const hoursInput = buildHoursInput(period);
	const query = useCoverOptionsForHours(groupId, { ...slot, ...hoursInput });
	const { hours = [], colleagues = [] } = query.data?.[method] ?? {};
	const offerCount =
		method === 'request' ? colleagues.filter((item) => item.receivesOffer).length : 0;
	const hasRecipient =
		recipientId === null
			? offerCount > 0
			: colleagues.some((item) => item.memberId === recipientId);
	const hasNowMode = period.mode === 'now' || isShiftInProgress(options.shift, now);

	const fields = (
		<>
			{header}
			{methods.length > 1 && (
				<SegmentedControl
					label="How to get cover"
					options={METHOD_OPTIONS}
					value={method}
					onChange={setChosenMethod}
				/>
			)}
			<PeriodFields
				date={slot.date}
				shift={options.shift}
				modes={hasNowMode ? ['now', 'whole', 'times'] : ['whole', 'times']}
				value={period}
				onChange={setPeriod}
			/>
			<OfferRow
				as={ChoiceRow}
				title="Ask everyone"
				recipientCount={offerCount}
				isSelected={recipientId === null}
				onPress={() => setRecipientId(null)}
			/>
		</>
	);

	return (
		<>
			<CardList
				sections={buildColleagueSections(colleagues, getMember)}
				keyExtractor={(colleague) => colleague.memberId}
				renderRow={(colleague) => (
					<ColleagueRow
						as={ChoiceRow}
						colleague={colleague}
						isSelected={colleague.memberId === recipientId}
						onPress={() => setRecipientId(colleague.memberId)}
					/>
				)}
				header={fields}
				empty={
					<QueryView query={query}>
						{() => (
							<Callout
								message={hours.length > 0 ? NO_COLLEAGUE_MESSAGES[method] : NO_HOURS_MESSAGE}
							/>
						)}
					</QueryView>
				}
			/>
			<CoverFooter
				method={method}
				slot={slot}
				options={options}
				hoursInput={hoursInput}
				draft={hasRecipient && !query.isPlaceholderData ? { hours, recipientId } : null}
				onSent={onSent}
			/>
		</>
	);
}
