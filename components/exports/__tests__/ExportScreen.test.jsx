import { screen, waitFor } from '@testing-library/react-native';

import { pressByRole } from '@/dev/testing/controls';
import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';

import ExportScreen from '../ExportScreen';

const CONTENT = new ArrayBuffer(8);
const POSTER_PATH = `${GROUP_PATH}/exports/poster.pdf`;
const MONTH_PATH = `${GROUP_PATH}/exports/schedule.pdf`;
const CSV_PATH = `${GROUP_PATH}/exports/schedule.csv`;

async function renderExportScreen(shareFile = jest.fn()) {
	const api = new InMemoryApi();
	[POSTER_PATH, MONTH_PATH, CSV_PATH].forEach((path) => api.setResponse('GET', path, CONTENT));
	await renderScreen(<ExportScreen />, { api, services: { fileService: { shareFile } } });
	return { api, shareFile };
}

it('shares the poster under the name of the group', async () => {
	const { shareFile } = await renderExportScreen();

	await pressByRole('button', /QR code poster/);

	await waitFor(() =>
		expect(shareFile).toHaveBeenCalledWith('Cardiology on-call poster.pdf', CONTENT),
	);
});

it('requests the PDF of the selected month', async () => {
	const { api, shareFile } = await renderExportScreen();

	await pressByRole('button', /Month on one page/);
	await pressByRole('button', 'Next year');
	await pressByRole('radio', 'February 2028');
	await pressByRole('button', 'Print or share February 2028');

	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	expect(api.listRequests('GET', MONTH_PATH)).toEqual([{ params: { month: '2028-02' } }]);
});

it.each([
	['This year', '2027-01-01', '2027-12-31'],
	['This month', '2027-11-01', '2027-11-30'],
	['Next month', '2027-12-01', '2027-12-31'],
	['10 years', '2018-01-01', '2027-12-31'],
])('requests the CSV of the preset %s', async (label, startDate, endDate) => {
	const { api, shareFile } = await renderExportScreen();

	await pressByRole('button', /Spreadsheet/);
	await pressByRole('radio', 'CSV');
	await pressByRole('button', /^Period/);
	await pressByRole('radio', label);
	await pressByRole('button', 'Share CSV file');

	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	expect(api.listRequests('GET', CSV_PATH)).toEqual([{ params: { startDate, endDate } }]);
});

it('explains month_exceeds_page', async () => {
	const { api } = await renderExportScreen();
	api.setError('GET', MONTH_PATH, 422, 'month_exceeds_page');

	await pressByRole('button', /Month on one page/);
	await pressByRole('button', /Print or share/);

	expect(await screen.findByText(/Share it as a spreadsheet instead/)).toBeOnTheScreen();
});

it('reports a failure of the share sheet', async () => {
	await renderExportScreen(() => Promise.reject(new Error('ENOSPC')));

	await pressByRole('button', /QR code poster/);

	expect(await screen.findByText('The file couldn’t be shared. Try again.')).toBeOnTheScreen();
});

it('disables the poster offline', async () => {
	await renderExportScreen();

	setIsOnline(false);

	expect(screen.getByRole('button', { name: /QR code poster/ })).toBeDisabled();
});
