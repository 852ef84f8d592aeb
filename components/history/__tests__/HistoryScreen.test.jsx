import { fireEvent, screen } from '@testing-library/react-native';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import HistoryScreen from '../HistoryScreen';

const HISTORY_PATH = `${GROUP_PATH}/history`;
const UNDO_PATH = `${HISTORY_PATH}/7/undo`;
const CHANGE = {
	positionId: 'primary',
	date: '2027-12-01',
	previousMemberId: null,
	newMemberId: 'ben',
};

function buildPage(changeSetFields, nextBefore = null) {
	const changeSet = {
		id: 7,
		kind: 'manual',
		actorMemberId: 'amara',
		createdAt: '2027-11-08T15:00:00Z',
		month: null,
		changeCount: 1,
		firstChanges: [CHANGE],
		lastDate: CHANGE.date,
		undoneKind: null,
		isUndone: false,
		canUndo: false,
		...changeSetFields,
	};
	return { changeSets: [changeSet], nextBefore };
}

async function renderHistory(response) {
	const api = new InMemoryApi()
		.setResponse('GET', HISTORY_PATH, response)
		.setResponse('GET', `${HISTORY_PATH}/7/changes`, { changes: [CHANGE], nextOffset: null });
	await renderScreen(<HistoryScreen />, { api });
	return api;
}

async function openAutofill({ canUndo }) {
	const api = await renderHistory(
		buildPage({ kind: 'autofill', changeCount: 31, lastDate: '2027-12-31', canUndo }),
	);
	fireEvent.press(await screen.findByText('31 days · Dec 1 – 31, 2027'));
	await screen.findByText('Open → Ben Lindqvist');
	return api;
}

async function startUndo(fields) {
	const undo = { restoredSlotCount: 31, skips: [], changesCurrentShift: false, ...fields };
	const api = await openAutofill({ canUndo: true });
	api.setResponse('GET', UNDO_PATH, undo).setResponse('POST', UNDO_PATH, undo);
	fireEvent.press(screen.getByRole('button', { name: 'Undo auto-fill' }));
	return api;
}

it('shows who changed a day, from whom and to whom', async () => {
	await renderHistory(buildPage());

	expect(await screen.findByText('Open → Ben Lindqvist')).toBeOnTheScreen();
	expect(screen.getByText(/^By Amara Okafor/)).toBeOnTheScreen();
});

it('appends the next page', async () => {
	const lock = { id: 6, kind: 'lock', month: '2027-11', changeCount: 0, firstChanges: [] };
	await renderHistory(({ params }) => (params.before === 7 ? buildPage(lock) : buildPage({}, 7)));

	fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

	expect(await screen.findByText('November 2027 marked complete')).toBeOnTheScreen();
	expect(screen.getByText('Manual edit')).toBeOnTheScreen();
});

it('has no Undo for a member who may not undo', async () => {
	await openAutofill({ canUndo: false });

	expect(screen.queryByRole('button', { name: 'Undo auto-fill' })).toBeNull();
});

it('gives the restored and skipped counts before it undoes anything', async () => {
	const api = await startUndo({
		restoredSlotCount: 29,
		skips: [{ reason: 'changed_since', slotCount: 2 }],
	});

	expect(await screen.findByText(/^29 days will be .* 2 days changed since/)).toBeOnTheScreen();
	expect(api.listRequests('POST', UNDO_PATH)).toEqual([]);
});

it('warns when an undo changes the shift in progress', async () => {
	await startUndo({ changesCurrentShift: true });

	expect(await screen.findByText('This changes who is on call right now.')).toBeOnTheScreen();
});

it('reports the restored days after a confirmed undo', async () => {
	await startUndo();

	fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

	expect(await screen.findByText('31 days restored')).toBeOnTheScreen();
});

it('explains why nothing can be restored', async () => {
	await startUndo({ restoredSlotCount: 0, skips: [{ reason: 'month_complete', slotCount: 31 }] });

	expect(
		await screen.findByText(/^Nothing to restore.*31 days in a final month/),
	).toBeOnTheScreen();
});
