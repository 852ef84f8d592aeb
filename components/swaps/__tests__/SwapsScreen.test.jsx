import { fireEvent, screen } from '@testing-library/react-native';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { SPLIT_BLOCK_CONFLICT, buildSwap } from '@/dev/testing/swaps';
import { choices$ } from '@/state/choices';

import SwapsScreen from '../SwapsScreen';

const SWAP_PATH = `${GROUP_PATH}/swaps/swap`;

async function renderSwaps(swaps, swapCounts = []) {
	const api = new InMemoryApi()
		.setResponse('GET', `${GROUP_PATH}/swaps`, swaps)
		.setResponse('GET', '/me/swap-counts', swapCounts);
	await renderScreen(<SwapsScreen />, { api });
	return api;
}

it('says that the call stays with its holder until acceptance and approval', async () => {
	await renderSwaps([buildSwap({ approver: 'owner' })]);

	const expected = 'The call stays with Ben Lindqvist until you accept and the Owner approves.';
	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
	['Asked of you', {}],
	['Open offers', { kind: 'offer', recipientMemberId: null }],
	['Your requests', { requesterMemberId: 'amara', recipientMemberId: 'ben' }],
	['Awaiting approval', { status: 'awaiting_approval' }],
	['Last 30 days', { status: 'reassigned', actions: [] }],
])('lists a request under "%s"', async (name, fields) => {
	await renderSwaps([buildSwap(fields)]);

	expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

it('accepts with one tap', async () => {
	const api = await renderSwaps([buildSwap()]);
	api.setResponse('POST', `${SWAP_PATH}/accept`, buildSwap({ status: 'applied', actions: [] }));

	fireEvent.press(await screen.findByRole('button', { name: /^Accept/ }));

	expect(await screen.findByText('Swapped. The schedule is updated.')).toBeOnTheScreen();
});

it('shows the reason when the request has closed', async () => {
	const api = await renderSwaps([buildSwap()]);
	api.setError('POST', `${SWAP_PATH}/accept`, 409, 'swap_closed', { status: 'reassigned' });

	fireEvent.press(await screen.findByRole('button', { name: /^Accept/ }));

	expect(await screen.findByText(/no longer open. The day was reassigned/)).toBeOnTheScreen();
});

it('asks before declining a swap that both members have agreed to', async () => {
	const api = await renderSwaps([
		buildSwap({ status: 'awaiting_approval', actions: ['reject', 'approve'] }),
	]);

	fireEvent.press(await screen.findByRole('button', { name: /^Decline/ }));

	expect(await screen.findByText('Decline this swap?')).toBeOnTheScreen();
	expect(api.listRequests('POST', `${SWAP_PATH}/reject`)).toEqual([]);
});

it('names the member who has a conflict', async () => {
	await renderSwaps([
		buildSwap({ conflicts: [{ memberId: 'amara', conflict: SPLIT_BLOCK_CONFLICT }] }),
	]);

	expect(await screen.findByText('You: Splits the block')).toBeOnTheScreen();
});

it('disables Accept while offline', async () => {
	await renderSwaps([buildSwap()]);
	const acceptButton = await screen.findByRole('button', { name: /^Accept/ });

	await setIsOnline(false);

	expect(acceptButton).toBeDisabled();
});

it('selects another group in which a request is waiting', async () => {
	await renderSwaps([], [{ groupId: 'heart-center', groupName: 'Heart Center', actionCount: 2 }]);

	fireEvent.press(await screen.findByText('2 waiting'));

	expect(choices$.selectedGroupId.get()).toBe('heart-center');
});
