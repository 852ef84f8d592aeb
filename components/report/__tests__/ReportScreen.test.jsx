import { screen, waitFor } from '@testing-library/react-native';

import { pressByRole } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildPosition } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import ReportScreen from '../ReportScreen';

const REPORT_PATH = `${GROUP_PATH}/report`;
const RANGE = { startDate: '2027-11-01', endDate: '2027-11-30' };
const AMOUNTS = { callCount: 1.75, hourCount: 42, weekendCount: 1, holidayCount: 0, points: 1.75 };
const [MEMBER] = buildGroup().members;

const buildReport = (amounts = AMOUNTS) => ({
	...RANGE,
	total: amounts,
	members: [{ key: MEMBER.id, ...amounts }],
	months: [{ key: '2027-11', ...amounts }],
	positions: [{ key: 'primary', ...amounts }],
	draftMonths: ['2027-11'],
});

async function renderReport(report = buildReport(), options = {}) {
	const api = new InMemoryApi().setResponse('GET', REPORT_PATH, report);
	await renderScreen(<ReportScreen />, { api, ...options });
	return api;
}

it('shows hours and weekend days, and no points when every call is worth one', async () => {
	await renderReport();

	expect(await screen.findByText('42 hours · 1 weekend day')).toBeOnTheScreen();
});

it('shows points when they differ from calls', async () => {
	await renderReport(buildReport({ ...AMOUNTS, points: 2.5 }));

	expect(await screen.findByText(/2\.5 points$/)).toBeOnTheScreen();
});

it('names a month that is not final', async () => {
	await renderReport();

	expect(await screen.findByText('November 2027 is not final yet.')).toBeOnTheScreen();
});

it('has no view by position for a group with one position', async () => {
	await renderReport();

	await screen.findByRole('radio', { name: 'By month' });

	expect(screen.queryByRole('radio', { name: 'By position' })).toBeNull();
});

it('lists the positions of a group with several', async () => {
	const group = buildGroup({ positions: [buildPosition('Primary'), buildPosition('Backup')] });
	await renderReport(buildReport(), { group });

	await pressByRole('radio', 'By position');

	expect(screen.getByText('Primary')).toBeOnTheScreen();
});

it('requests the selected quarter', async () => {
	const api = await renderReport();

	await pressByRole('button', /Dates/);
	await pressByRole('button', /^Period/);
	await pressByRole('radio', 'Last quarter');
	await pressByRole('button', 'Show report');

	const expectedParams = { startDate: '2027-07-01', endDate: '2027-09-30' };
	await waitFor(() =>
		expect(api.listRequests('GET', REPORT_PATH).at(-1).params).toEqual(expectedParams),
	);
});

it('requests the months of the tapped member', async () => {
	const api = await renderReport();

	await pressByRole('button', new RegExp(MEMBER.displayName));

	expect(await screen.findByText('November 2027 (draft)')).toBeOnTheScreen();
	expect(api.listRequests('GET', REPORT_PATH).at(-1).params.memberId).toBe(MEMBER.id);
});

it('shares the workbook of the displayed dates', async () => {
	const shareFile = jest.fn();
	const api = await renderReport(buildReport(), { services: { fileService: { shareFile } } });
	api.setResponse('GET', `${GROUP_PATH}/exports/report.xlsx`, new ArrayBuffer(8));

	await pressByRole('button', 'Share report');
	await pressByRole('button', /Excel/);

	await waitFor(() => expect(shareFile).toHaveBeenCalled());
	expect(shareFile.mock.calls[0][0]).toBe('Cardiology call report 2027-11-01 to 2027-11-30.xlsx');
});

it('shows the empty state for dates without calls', async () => {
	await renderReport({ ...buildReport(), members: [], months: [], positions: [] });

	expect(await screen.findByText('No calls on these dates')).toBeOnTheScreen();
});
