import OpenSwapCard from '@/components/swaps/OpenSwapCard';
import { Callout } from '@/components/ui/callout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useSwaps } from '@/hooks/swaps';

import CoverForm from './CoverForm';
import SegmentList from './SegmentList';

const LOCKED_MESSAGE =
	'Month is locked. Cover can be assigned from 24 hours before a shift until it ends. Before that, the doctor on call can ask a colleague.';
const NO_HOURS_MESSAGE = 'You have no hours left in this shift.';

const isOwnRequest = ({ actions, call }, { positionId, date }) =>
	actions.includes('withdraw') && call.positionId === positionId && call.dates.includes(date);

/** `options` are those of the whole shift. `children` appear at the top. Other props go to CoverForm. */
export default function CoverContent({ slot, options, children, ...formProps }) {
	const ownRequest = useSwaps().data?.find((swap) => isOwnRequest(swap, slot));
	const methods = [
		options.request && !ownRequest && 'request',
		options.assignment && 'assignment',
	].filter(Boolean);
	const header = (
		<>
			{children}
			<SegmentList date={slot.date} options={options} />
			{ownRequest && <OpenSwapCard swap={ownRequest} />}
			{ownRequest && options.assignment && <Text variant="section">Or assign directly</Text>}
		</>
	);
	if (methods.length > 0) {
		return (
			<CoverForm slot={slot} options={options} methods={methods} header={header} {...formProps} />
		);
	}
	return (
		<ScrollContent>
			{header}
			{!ownRequest && <Callout message={options.isLocked ? LOCKED_MESSAGE : NO_HOURS_MESSAGE} />}
		</ScrollContent>
	);
}
