import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GROUP_PATH, buildGroup, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import ImportScreen from '../ImportScreen';

const IMPORTS_PATH = `${GROUP_PATH}/imports`;
const UPLOAD_PATH = `${IMPORTS_PATH}/upload`;
const DATES = { startDate: '2026-11-01', endDate: '2026-12-31' };
const UPLOAD = {
	id: 'upload',
	...DATES,
	rowCount: 61,
	dateOrder: 'month_first',
	isDateOrderAmbiguous: false,
	skippedSheetNames: [],
};
const RESULT = { changeSetId: 7, writeCount: 61, newMemberCount: 0, ...DATES };
const MATCHED_NAME = {
	nameIndex: 0,
	name: 'Lund',
	rowCount: 61,
	action: 'match',
	memberId: 'ben',
	candidateMemberIds: [],
	isUnknown: false,
	newDisplayName: 'Lund',
};
const PREVIEW = {
	tasks: [{ taskIndex: 0, name: null, rowCount: 61, positionId: 'primary' }],
	names: [MATCHED_NAME],
	newMembers: [],
	additions: [],
	additionCount: 61,
	overwrites: [],
	overwriteCount: 0,
	duplicates: [],
	duplicateCount: 0,
	unchangedCount: 0,
	skips: [],
	earlierPositionStarts: [],
	changesCurrentShift: false,
	writeCount: 61,
	canApply: true,
	planHash: 'hash',
};
const UNDECIDED_FIELDS = {
	names: [{ ...MATCHED_NAME, action: null, memberId: null }],
	canApply: false,
};

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

const buildApi = (previewFields) =>
	new InMemoryApi()
		.setResponse('POST', IMPORTS_PATH, UPLOAD)
		.setResponse('POST', `${UPLOAD_PATH}/preview`, { ...PREVIEW, ...previewFields })
		.setResponse('POST', `${UPLOAD_PATH}/apply`, RESULT);

const getLastChoices = (api) => api.listRequests('POST', `${UPLOAD_PATH}/preview`).at(-1).body;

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

it('shows the sheet, row and value of an invalid date', async () => {
	const parameters = { sheet: 'Nov', row: 3, value: '11/31/2026' };

	await chooseFile(
		buildApi().setError('POST', IMPORTS_PATH, 422, 'import_date_invalid', parameters),
	);

	expect(await screen.findByText('Sheet “Nov”, row 3: “11/31/2026” is not a date.')).toBeVisible();
});

it('does not upload a file above the size limit', async () => {
	const api = await chooseFile(buildApi(), { size: 11_000_000 });

	await screen.findByText(/larger than 10 MB/);
	expect(api.listRequests('POST', IMPORTS_PATH)).toEqual([]);
});

it('omits tasks for one task and one position', async () => {
	await chooseFile(buildApi());

	await screen.findByText('Nov 1, 2026 – Dec 31, 2026');
	expect(screen.queryByText('Tasks in the file')).toBeNull();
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
