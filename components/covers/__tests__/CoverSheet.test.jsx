import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressTexts } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { buildSegment, buildShift } from '@/dev/testing/schedules';
import { buildHours, buildSwap, buildSwapCall } from '@/dev/testing/swaps';

import CoverSheet from '../CoverSheet';

const COVERS_PATH = `${GROUP_PATH}/covers`;
const SWAPS_PATH = `${GROUP_PATH}/swaps`;
const DATE = '2027-11-09';
const SLOT = { positionId: buildSwapCall(DATE).positionId, date: DATE };
const BEN = buildMember('Ben Lindqvist', { id: '00000000-0000-4000-8000-000000000002' });
const CALL = {
	memberId: 'amara',
	shift: buildShift(DATE),
	segments: [buildSegment('amara', DATE)],
};
const CHOICE = {
	hours: [buildHours(DATE, '12:00', '07:00')],
	colleagues: [{ memberId: BEN.id, status: 'available', receivesOffer: true, conflicts: [] }],
};
const COVERED_CALL = {
	segments: [
		buildSegment('amara', DATE, { endTime: '10:00' }),
		buildSegment(BEN.id, DATE, { startTime: '10:00', endTime: '07:00', coverId: 5 }),
	],
	covers: [{ coverId: 5, actions: ['end', 'remove'] }],
};

/** The shift is running: it is noon on DATE. */
async function renderSheet(fields, { colleague = BEN, swaps = [] } = {}) {
	const group = buildGroup({ members: [buildMember('Amara Okafor'), colleague] });
	const options = { ...CALL, covers: [], isLocked: false, isUrgent: true };
	const api = new InMemoryApi()
		.setResponse('GET', GROUP_PATH, group)
		.setResponse('GET', SWAPS_PATH, swaps)
		.setResponse('GET', `${GROUP_PATH}/cover-options`, {
			...options,
			assignment: null,
			request: null,
			...fields,
		})
		.setResponse('POST', COVERS_PATH, CALL)
		.setResponse('POST', SWAPS_PATH, buildSwap());
	const onClose = jest.fn();
	await renderScreen(<CoverSheet groupId="cardiology" {...SLOT} onClose={onClose} />, { api });
	return { api, onClose };
}

async function pressWhenEnabled(name) {
	await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
	fireEvent.press(screen.getByRole('button', { name }));
}

it.each([
	[[], { startsNow: true }],
	[['Whole call'], {}],
	[
		['Set times', 'From', 'Tue 9:30 AM'],
		{ startDate: DATE, startTime: '09:30', endDate: '2027-11-10', endTime: '07:00' },
	],
])('assigns cover after pressing %j', async (texts, expected) => {
	const { api, onClose } = await renderSheet({ assignment: CHOICE });

	await pressTexts(...texts, 'Ben Lindqvist');
	await pressWhenEnabled('Assign cover');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	const [request] = api.listRequests('POST', COVERS_PATH);
	expect(request.body).toEqual({ ...SLOT, memberId: BEN.id, ...expected });
});

it.each([
	['Ben Lindqvist', BEN.id],
	['Ask everyone', null],
])('sends a request after pressing "%s"', async (text, recipientMemberId) => {
	const { api, onClose } = await renderSheet({ request: CHOICE });

	await pressTexts(text);
	await pressWhenEnabled('Send request');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	const [request] = api.listRequests('POST', SWAPS_PATH);
	expect(request.body).toMatchObject({ recipientMemberId, cover: { startsNow: true } });
});

it('names a colleague without an account as not notified', async () => {
	await renderSheet({ assignment: CHOICE }, { colleague: { ...BEN, hasAccount: false } });

	await pressTexts('Ben Lindqvist');

	expect(await screen.findByText(/^Tell Ben Lindqvist yourself/)).toBeOnTheScreen();
});

it('stays open when the server refuses the cover', async () => {
	const { api, onClose } = await renderSheet({ assignment: CHOICE });
	api.setError('POST', COVERS_PATH, 409, 'cover_no_hours');

	await pressTexts('Ben Lindqvist');
	await pressWhenEnabled('Assign cover');

	expect(await screen.findByText(/^Those hours have passed/)).toBeOnTheScreen();
	expect(onClose).not.toHaveBeenCalled();
});

it('says who covers for whom, and until when', async () => {
	await renderSheet(COVERED_CALL);

	expect(await screen.findByText('10:00 AM – Wed 7:00 AM · Covering for you')).toBeOnTheScreen();
});

it.each([
	['End cover now', 'POST', `${COVERS_PATH}/5/end`],
	['Remove cover', 'DELETE', `${COVERS_PATH}/5`],
])('sends "%s" after a confirmation', async (label, method, path) => {
	const { api } = await renderSheet(COVERED_CALL);
	api.setResponse(method, path, undefined);
	fireEvent.press(await screen.findByLabelText('Actions for cover by Ben Lindqvist'));

	await pressTexts(label);
	await screen.findByText(/goes back to Amara Okafor/);
	await pressTexts(label);

	await waitFor(() => expect(api.listRequests(method, path)).toHaveLength(1));
});

it('shows an open request instead of the form', async () => {
	const swap = buildSwap({ call: buildSwapCall(DATE), isCover: true, actions: ['withdraw'] });
	await renderSheet({ request: CHOICE }, { swaps: [swap] });

	expect(await screen.findByRole('button', { name: /^Withdraw cover/ })).toBeOnTheScreen();
	expect(screen.queryByText('Send request')).toBeNull();
});

it('explains a locked month', async () => {
	await renderSheet({ isLocked: true });

	expect(await screen.findByText(/^Month is locked/)).toBeOnTheScreen();
});
