import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildViewOnlyGroup } from '@/dev/testing/groups';
import {
	MATCHED_NAME,
	OPTIONS,
	PENDING_UPLOAD,
	PREVIEW,
	READING,
	RESULT,
	TASK,
} from '@/dev/testing/imports';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import ImportScreen from '../ImportScreen';

const IMPORTS_PATH = `${GROUP_PATH}/imports`;
const UPLOAD_PATH = `${IMPORTS_PATH}/upload`;
const UNDECIDED_FIELDS = {
	names: [{ ...MATCHED_NAME, action: null, memberId: null }],
	canApply: false,
};

const buildApi = (previewFields, readingFields) =>
	new InMemoryApi()
		.setResponse('POST', IMPORTS_PATH, PENDING_UPLOAD)
		.setResponse('GET', UPLOAD_PATH, { ...READING, ...readingFields })
		.setResponse('PUT', `${UPLOAD_PATH}/options`, PENDING_UPLOAD)
		.setResponse('POST', `${UPLOAD_PATH}/preview`, { ...PREVIEW, ...previewFields })
		.setResponse('POST', `${UPLOAD_PATH}/apply`, RESULT);

const getLastChoices = (api) => api.listRequests('POST', `${UPLOAD_PATH}/preview`).at(-1).body;

const getLastOptions = (api) => api.listRequests('PUT', `${UPLOAD_PATH}/options`).at(-1)?.body;

async function chooseFile(api, { group, size = 100 } = {}) {
	const spreadsheetPicker = { pickFile: async () => ({ name: 'call.csv', size }) };
	await renderScreen(<ImportScreen />, { api, group, services: { spreadsheetPicker } });
	await pressButton('Choose a file');
	return api;
}

it('has no file button for a View Only member', async () => {
	await renderScreen(<ImportScreen />, { group: buildViewOnlyGroup() });

	expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});

it('disables the file button while offline', async () => {
	await renderScreen(<ImportScreen />);

	await setIsOnline(false);

	expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

it('shows the progress of the reading, and then the preview', async () => {
	const pendingUpload = { ...PENDING_UPLOAD, progressPercent: 20 };
	const api = await chooseFile(buildApi().setResponse('GET', UPLOAD_PATH, pendingUpload));
	await screen.findByRole('progressbar', { value: { now: 20 } });

	api.setResponse('GET', UPLOAD_PATH, READING);

	expect(await screen.findByText('Import 61 days')).toBeVisible();
});

it('shows why the worker refused the file', async () => {
	await chooseFile(buildApi().setError('GET', UPLOAD_PATH, 422, 'import_file_unreadable'));

	expect(await screen.findByText(/This file can’t be read/)).toBeVisible();
});

it('lists the cells of a row with an invalid date, and warns of them', async () => {
	const parameters = { sheet: 'Nov', row: 3, value: '11/31/2026' };
	const cells = [{ sheetName: 'Nov', rowNumber: 3, columnLetter: 'B', text: 'Ruiz' }];
	const readingFields = {
		problems: [{ code: 'import_date_invalid', parameters }],
		problemCount: 1,
		unused: [{ reason: 'date_unreadable', cells, cellCount: 1 }],
	};
	await chooseFile(buildApi({}, readingFields));
	await screen.findByText('1 unreadable cell will be left out.');

	await pressButton(/row 3: “11\/31\/2026” is not a date/);

	expect(await screen.findByText('Nov · Row 3, column B')).toBeVisible();
});

it('prompts for the year when the dates have none', async () => {
	const api = await chooseFile(buildApi({}, { rowCount: 0, needsYear: true }));

	await pressButton(/^Year of the first date/);
	fireEvent.press(await screen.findByText('2026'));

	await waitFor(() => expect(getLastOptions(api)).toEqual({ ...OPTIONS, year: 2026 }));
});

it('shows the first rows, and sends the corrected role of a column', async () => {
	const api = await chooseFile(buildApi());

	await pressButton(/^How it was read/);
	await screen.findByText('Nov 1, 2026 · Lund');
	await pressButton(/^B · Status/);
	fireEvent.press(await screen.findByText('Name'));

	await waitFor(() =>
		expect(getLastOptions(api)?.sheets).toEqual([
			{ sheetIndex: 0, columns: [{ columnIndex: 1, role: 'name' }] },
		]),
	);
});

it('sends a task to Time Out', async () => {
	const api = await chooseFile(buildApi({ tasks: [{ ...TASK, name: 'Away', positionId: null }] }));

	await pressButton(/^Away/);
	fireEvent.press(await screen.findByText('Time Out: CME'));

	await waitFor(() =>
		expect(getLastChoices(api).tasks).toEqual([
			{ taskIndex: 0, positionId: null, timeOffType: 'cme' },
		]),
	);
});

it('sends a new position as a choice, with the hours of its task', async () => {
	const shifts = [{ days: ['mon'], startTime: '17:00', endTime: '07:00' }];
	const api = await chooseFile(
		buildApi({ tasks: [{ ...TASK, name: 'Night', positionId: null, shifts }] }),
	);

	await pressButton(/^Night/);
	fireEvent.press(await screen.findByText('A new position'));
	const addButton = await screen.findByRole('button', { name: 'Add position' });
	await act(async () => fireEvent.press(addButton));

	await waitFor(() =>
		expect(getLastChoices(api)).toMatchObject({
			tasks: [{ taskIndex: 0, positionId: 'new-0' }],
			newPositions: [{ id: 'new-0', name: 'Night', shifts }],
		}),
	);
});

it('lists the dates that stay open', async () => {
	const openSlots = [{ positionId: 'primary', date: '2026-11-03' }];
	await chooseFile(buildApi({ openSlots, openSlotCount: 1 }));

	await pressButton(/^1 day still open/);

	expect(await screen.findByText('Tue, Nov 3, 2026')).toBeVisible();
});

it('does not upload a file above the size limit', async () => {
	const api = await chooseFile(buildApi(), { size: 11_000_000 });

	await screen.findByText(/larger than 10 MB/);
	expect(api.listRequests('POST', IMPORTS_PATH)).toEqual([]);
});

it('disables Import while a name is undecided', async () => {
	await chooseFile(buildApi(UNDECIDED_FIELDS));

	expect(await screen.findByRole('button', { name: '1 name to decide' })).toBeDisabled();
});

it('offers a Schedule Editor no new member', async () => {
	const group = buildGroup({ permissions: ['participate', 'edit_schedule'] });
	await chooseFile(buildApi(UNDECIDED_FIELDS), { group });

	await pressButton(/^Lund/);

	await screen.findByText('A past member');
	expect(screen.queryByText('A new member')).toBeNull();
});

it('sends the member chosen for a day with two names', async () => {
	const slot = { positionId: '00000000-0000-4000-8000-000000000001', date: '2026-11-03' };
	const duplicates = [{ ...slot, memberIds: ['ben', 'carmen'], chosenMemberId: null }];
	const api = await chooseFile(buildApi({ duplicates, duplicateCount: 1 }));

	await pressButton(/with several names/);
	await pressButton(/Nov 3, 2026/);
	fireEvent.press(screen.getByText('Carmen Ruiz'));

	await waitFor(() =>
		expect(getLastChoices(api).duplicates).toEqual([{ ...slot, memberId: 'carmen' }]),
	);
});

it('applies the previewed plan without overwriting', async () => {
	const api = await chooseFile(buildApi());

	await pressButton('Import 61 days');

	await screen.findByText('61 days imported');
	const [{ body }] = api.listRequests('POST', `${UPLOAD_PATH}/apply`);
	expect(body).toMatchObject({ planHash: 'hash', overwritesAssigned: false });
});

it('fetches the preview again after import_stale', async () => {
	const api = await chooseFile(
		buildApi().setError('POST', `${UPLOAD_PATH}/apply`, 409, 'import_stale'),
	);
	await screen.findByText('Import 61 days');
	api.setResponse('POST', `${UPLOAD_PATH}/preview`, { ...PREVIEW, writeCount: 60 });

	await pressButton('Import 61 days');

	expect(await screen.findByText('Import 60 days')).toBeVisible();
});

it('uploads the file again after the upload expires', async () => {
	const api = await chooseFile(
		buildApi().setError('POST', `${UPLOAD_PATH}/preview`, 404, 'import_not_found'),
	);

	await pressButton('Read the file again');

	await waitFor(() => expect(api.listRequests('POST', IMPORTS_PATH)).toHaveLength(2));
});

it('discards the upload when the preview closes', async () => {
	const api = await chooseFile(buildApi());

	await pressButton('Close');

	await waitFor(() => expect(api.listRequests('DELETE', UPLOAD_PATH)).toHaveLength(1));
});
