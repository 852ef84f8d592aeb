import { fireEvent, screen } from '@testing-library/react-native';

import { GROUP_PATH, buildGroup, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { buildConflict, buildUndo } from '@/dev/testing/schedules';

import HistoryScreen from '../HistoryScreen';

const HISTORY_PATH = `${GROUP_PATH}/history`;
const UNDO_PATH = `${HISTORY_PATH}/7/undo`;
const CHANGE = {
	positionId: 'primary',
	date: '2027-12-01',
	previousMemberId: null,
	newMemberId: 'ben',
	coverChanges: [],
};

function buildPage(changeSetFields, nextBefore = null) {
	const changeSet = {
		id: 7,
		kind: 'manual',
		actorMemberId: 'amara',
		createdAt: '2027-11-08T15:00:00Z',
		month: null,
		settingNames: null,
		effectiveDate: null,
		positionId: null,
		changeCount: 1,
		firstChanges: [CHANGE],
		lastDate: CHANGE.date,
		undoneKind: null,
		isUndone: false,
		isPartlyUndone: false,
		canUndo: false,
		...changeSetFields,
	};
	return { changeSets: [changeSet], nextBefore };
}

async function renderHistory(response, group) {
	const api = new InMemoryApi()
		.setResponse('GET', HISTORY_PATH, response)
		.setResponse('GET', `${HISTORY_PATH}/7/changes`, { changes: [CHANGE], nextOffset: null });
	await renderScreen(<HistoryScreen />, { api, group });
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
	const undo = buildUndo(fields);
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

it('shows the restored and skipped counts before the undo', async () => {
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

it('names a conflict that an undo would restore', async () => {
	const dates = { startDate: '2027-12-01', endDate: '2027-12-05' };
	const conflict = buildConflict('time_off', {
		memberId: 'ben',
		timeOffType: 'vacation',
		...dates,
	});
	const call = { positionId: 'primary', date: '2027-12-01', conflicts: [conflict] };

	await startUndo({ conflictingSlotCount: 1, firstConflicts: [call] });

	expect(await screen.findByText('Dec 1, Ben Lindqvist: On vacation Dec 1 – 5')).toBeOnTheScreen();
});

it('shows the new count and sends the new hash after undo_stale', async () => {
	const api = await startUndo();
	const confirmButton = await screen.findByRole('button', { name: 'Undo' });
	api.setResponse('GET', UNDO_PATH, buildUndo({ planHash: 'second', restoredSlotCount: 61 }));
	api.setError('POST', UNDO_PATH, 409, 'undo_stale');

	fireEvent.press(confirmButton);
	await screen.findByText(/nothing was undone/);
	expect(screen.getByText(/^61 days will be/)).toBeOnTheScreen();
	api.setResponse('POST', UNDO_PATH, buildUndo({ restoredSlotCount: 61 }));
	fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

	await screen.findByText('61 days restored');
	const hashes = api.listRequests('POST', UNDO_PATH).map(({ body }) => body.planHash);
	expect(hashes).toEqual(['first', 'second']);
});

it('labels a change in a position that an undo deleted', async () => {
	await renderHistory(buildPage({ firstChanges: [{ ...CHANGE, positionId: 'deleted' }] }));

	expect(await screen.findByText(/· Removed position$/)).toBeOnTheScreen();
});

it('offers to undo the rest of a partly undone change set', async () => {
	await renderHistory(
		buildPage({ kind: 'autofill', isUndone: true, isPartlyUndone: true, canUndo: true }),
	);

	fireEvent.press(await screen.findByText('Partly undone'));

	expect(await screen.findByRole('button', { name: 'Undo the rest' })).toBeOnTheScreen();
});

it('names the removed positions and the moved first days in the undo confirmation', async () => {
	const positionStarts = [{ positionId: 'primary', startDate: '2027-02-01' }];

	await startUndo({ restoredSlotCount: 0, removedPositionCount: 1, positionStarts });

	expect(
		await screen.findByText(
			'1 position that it added will be removed. The first day of Primary becomes Feb 1, 2027.',
		),
	).toBeOnTheScreen();
});

it('confirms an undo that only removes Time Out entries', async () => {
	await startUndo({ restoredSlotCount: 0, removedTimeOffCount: 12 });

	expect(await screen.findByText(/^12 Time Out entries that it added/)).toBeOnTheScreen();
});

it.each([
	[
		{ kind: 'settings', settingNames: ['shift_start', 'time_zone'] },
		'New hand-off time and time zone from Dec 1, 2027',
	],
	[{ kind: 'retirement', positionId: 'backup' }, 'No Backup call from Dec 1, 2027'],
	[{ kind: 'settings', settingNames: ['start_date'] }, 'First day moved to Dec 1, 2027'],
	[{ kind: 'import' }, 'Time Out only'],
])('describes %j as "%s"', async (fields, expected) => {
	const positions = [buildPosition('Primary'), buildPosition('Backup')];
	const noChanges = { changeCount: 0, firstChanges: [], lastDate: null };

	await renderHistory(
		buildPage({ effectiveDate: '2027-12-01', ...noChanges, ...fields }),
		buildGroup({ positions }),
	);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('says who covers for whom and from when', async () => {
	const coverChanges = [{ kind: 'added', memberId: 'carmen', startTime: '13:00', endTime: null }];
	const firstChanges = [{ ...CHANGE, previousMemberId: 'ben', coverChanges }];

	await renderHistory(buildPage({ kind: 'cover', firstChanges }));

	const expected = 'Carmen Ruiz covers for Ben Lindqvist from 1:00 PM';
	expect(await screen.findByText(expected)).toBeOnTheScreen();
});
