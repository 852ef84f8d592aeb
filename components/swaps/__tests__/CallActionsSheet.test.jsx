import { screen, waitFor } from '@testing-library/react-native';

import { pressTexts } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { buildSegment } from '@/dev/testing/schedules';
import { buildSwap, buildSwapCall } from '@/dev/testing/swaps';

import CallActionsSheet from '../CallActionsSheet';

const SWAPS_PATH = `${GROUP_PATH}/swaps`;
const COLLEAGUE = buildMember('Ben Lindqvist', { id: '00000000-0000-4000-8000-000000000002' });
const DAY_CALL = buildSwapCall('2027-11-13');
const BLOCK_CALL = buildSwapCall('2027-11-12', '2027-11-14');
const RETURN_CALL = buildSwapCall('2027-11-22');

const buildChoice = (call) => ({
	call,
	colleagues: [{ memberId: COLLEAGUE.id, status: 'available', receivesOffer: true, conflicts: [] }],
});

/** Opens the sheet for a call in Cardiology while another group is selected. */
async function renderSheet(optionFields) {
	const api = new InMemoryApi()
		.setResponse(
			'GET',
			GROUP_PATH,
			buildGroup({ members: [buildMember('Amara Okafor'), COLLEAGUE] }),
		)
		.setResponse('GET', `${GROUP_PATH}/swap-options`, {
			hasStarted: false,
			openSwaps: [],
			choices: [buildChoice(BLOCK_CALL), buildChoice(DAY_CALL)],
			...optionFields,
		})
		.setResponse('GET', `${GROUP_PATH}/trade-options`, [{ returnCall: RETURN_CALL, conflicts: [] }])
		.setResponse('POST', SWAPS_PATH, buildSwap());
	const onClose = jest.fn();
	await renderScreen(
		<CallActionsSheet
			groupId="cardiology"
			positionId={DAY_CALL.positionId}
			date="2027-11-13"
			onClose={onClose}
		/>,
		{ api, group: buildGroup({ id: 'heart-center' }) },
	);
	return { api, onClose };
}

it.each([
	[['Ben Lindqvist', 'Give'], BLOCK_CALL, COLLEAGUE.id, null],
	[['Ben Lindqvist', 'Trade'], BLOCK_CALL, COLLEAGUE.id, RETURN_CALL],
	[['Offer to everyone', 'Send offer'], BLOCK_CALL, null, null],
	[['One day', 'Ben Lindqvist', 'Give'], DAY_CALL, COLLEAGUE.id, null],
])('sends the request after pressing %j', async (texts, call, recipientMemberId, returnCall) => {
	const { api, onClose } = await renderSheet();

	await pressTexts(...texts);

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	const [request] = api.listRequests('POST', SWAPS_PATH);
	expect(request.body).toEqual({ call, recipientMemberId, returnCall });
});

it('stays open when the server refuses the request', async () => {
	const { api, onClose } = await renderSheet();
	api.setError('POST', SWAPS_PATH, 409, 'swap_call_reassigned');

	await pressTexts('Ben Lindqvist', 'Trade');

	expect(await screen.findByText('That call has been reassigned.')).toBeOnTheScreen();
	expect(onClose).not.toHaveBeenCalled();
});

it('offers Withdraw for a call that has an open request', async () => {
	await renderSheet({ choices: [], openSwaps: [buildSwap({ actions: ['withdraw'] })] });

	expect(await screen.findByRole('button', { name: /^Withdraw/ })).toBeOnTheScreen();
});

it('explains that a shift in progress cannot be swapped', async () => {
	await renderSheet({ choices: [], hasStarted: true });

	expect(await screen.findByText('This shift has begun')).toBeOnTheScreen();
});

it('says that a cover stays when its call is swapped', async () => {
	const cover = buildSegment(COLLEAGUE.id, '2027-11-13', {
		startTime: '13:00',
		endTime: '19:00',
		coverId: 1,
	});
	await renderSheet({ choices: [buildChoice({ ...DAY_CALL, covers: [cover] })] });

	await pressTexts('Offer to everyone');

	expect(await screen.findByText(/^Ben Lindqvist will still cover Sat 1:00 PM/)).toBeOnTheScreen();
});
