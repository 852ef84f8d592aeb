import { countDaysBetween } from './dates';

const REASON_TEXTS = {
	already_set: 'The day was already set before auto-fill ran.',
	unavailable: 'Time out or another call ruled it out.',
	colleague_wish: 'The colleague who has the call asked for it too.',
	nobody_else: 'Nobody else could take the call.',
	rest_rules: 'It would have broken the rest between calls.',
	blocks: 'It would have split a block of days.',
	limit: 'It would have gone over a limit.',
	even_totals: 'It would have made call totals less even.',
	holidays: 'It would have upset the holiday rotation.',
	weekends: 'It would have shared weekends less evenly.',
	other_wishes: 'It would have cost another wish.',
	not_found: 'Auto-fill found no schedule that grants it.',
};

/** Returns why a wish was not granted. `reason` is null if auto-fill did not decide it. */
export const formatWishReason = (reason) =>
	REASON_TEXTS[reason] ?? 'The day was set by hand, by a swap, or before the wish was entered.';

export const isWishGranted = ({ unmetDates }) => unmetDates.length === 0;

/** Returns the props of a Badge for the scheduled `outcomes` of one entry. */
export function describeWishOutcomes(outcomes) {
	const grantedCount = outcomes.filter(isWishGranted).length;
	const color = grantedCount === outcomes.length ? 'success' : 'warning';
	if (outcomes.length > 1) {
		return { label: `Granted ${grantedCount} of ${outcomes.length} times`, color };
	}
	const [{ startDate, endDate, unmetDates }] = outcomes;
	const missLabel =
		unmetDates.length > countDaysBetween(startDate, endDate) ? 'Not granted' : 'Not fully granted';
	return { label: grantedCount > 0 ? 'Granted' : missLabel, color };
}
