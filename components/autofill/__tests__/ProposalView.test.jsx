import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import {
	buildMonthProposal,
	buildPendingTimeOff,
	buildPositionProposal,
	buildProposalDays,
	buildProposedRun,
	buildTally,
} from '@/dev/testing/autofill';
import {
	createAutofillApi,
	getSecondRunOptions,
	pressButton,
	renderPreview,
	renderSheet,
} from '@/dev/testing/autofillSheet';
import { GROUP_PATH, buildGroup, buildPosition } from '@/dev/testing/groups';
import { ASSIGNMENTS_PATH, buildCoveredAssignment, buildMonth } from '@/dev/testing/schedules';

const buildMonths = (days) => [
	buildMonthProposal({ positions: [buildPositionProposal({ days })] }),
];

const buildBlockingRequest = (memberId, lastYear) => ({
	request: buildPendingTimeOff({ id: randomUUID(), memberId }),
	openDates: ['2027-11-25'],
	holidayLabel: 'Thanksgiving',
	lastYear,
});

it('shows proposed counts beside the current totals', async () => {
	await renderPreview({ proposal: { tallies: [buildTally([51], [5])] } });

	expect(screen.getByLabelText(/^Ben Lindqvist, Total/)).toHaveTextContent(/51 \+500$/);
});

it('marks the past days that will count as worked', async () => {
	await renderPreview({ months: [buildMonthProposal({ pastOpenDates: ['2027-11-01'] })] });

	expect(screen.getByLabelText(/November 1, Past, counts as worked/)).toBeOnTheScreen();
});

it('pages to the next month', async () => {
	await renderPreview({ months: [buildMonthProposal(), buildMonthProposal({ month: '2027-12' })] });

	pressButton('Next month');

	expect(screen.getByLabelText('Wednesday, December 1, Amara Okafor')).toBeOnTheScreen();
});

it('shows the days of the selected position', async () => {
	const days = buildProposalDays({ 1: { memberId: 'carmen' } });
	const positions = [
		buildPositionProposal(),
		buildPositionProposal({ positionId: 'backup', days }),
	];
	const group = buildGroup({ positions: [buildPosition('Primary'), buildPosition('Backup')] });
	await renderPreview({ months: [buildMonthProposal({ positions })] }, group);

	fireEvent.press(screen.getByRole('radio', { name: 'Backup' }));

	expect(screen.getByLabelText('Monday, November 1, Carmen Ruiz')).toBeOnTheScreen();
});

it('shows a date without a slot as no call', async () => {
	await renderPreview({ months: buildMonths(buildProposalDays().slice(1)) });

	expect(screen.getByLabelText('Monday, November 1, No call')).toBeOnTheScreen();
});

it('labels the days of a block once', async () => {
	const fields = { memberId: 'ben', blockStartDate: '2027-11-01' };
	const days = buildProposalDays({ 1: fields, 2: fields, 3: fields }).slice(0, 3);

	await renderPreview({ months: buildMonths(days) });

	expect(screen.getAllByText('BL', { includeHiddenElements: true })).toHaveLength(1);
});

it('names the cover of a kept day', async () => {
	const months = buildMonths(buildProposalDays({ 2: { origin: 'kept' } }));
	const days = { '2027-11-02': { assignments: [buildCoveredAssignment('2027-11-02')] } };
	const api = createAutofillApi(buildProposedRun({ months }));

	await renderSheet(api.setResponse('GET', ASSIGNMENTS_PATH, buildMonth('2027-11', { days })));

	expect(
		await screen.findByLabelText(/November 2, .*Carmen Ruiz, Covering for Ben/),
	).toBeOnTheScreen();
});

it('expands a long list of details', async () => {
	const days = buildProposalDays().map((day, index) =>
		index % 2 ? { ...day, memberId: null } : day,
	);
	await renderPreview({ months: buildMonths(days) });

	pressButton(/12 more/);

	expect(screen.getByText(/Nov 28 and Nov 30$/)).toBeOnTheScreen();
});

it('expands the reason why a wish was not granted', async () => {
	const date = '2027-11-03';
	const wish = {
		timeOffId: 'wish',
		memberId: 'ben',
		type: 'prefer_on',
		startDate: date,
		endDate: date,
		unmetDates: [date],
		reason: 'limit',
	};
	await renderPreview({ proposal: { wishes: [wish] } });

	pressButton(/0 of 1 wish granted/);

	expect(
		screen.getByText('Ben Lindqvist would like call Nov 3. It would have gone over a limit.'),
	).toBeOnTheScreen();
});

it('lists the requests that leave a day open in the order of the server', async () => {
	const blockingRequests = [
		buildBlockingRequest('carmen', null),
		buildBlockingRequest('ben', 2025),
	];

	await renderPreview({ proposal: { blockingRequests } });

	expect(screen.getAllByText(/had Thanksgiving/).map(({ props }) => props.children)).toEqual([
		'Has not had Thanksgiving before',
		'Last had Thanksgiving in 2025',
	]);
});

it('declines a request and starts a new run', async () => {
	const path = `${GROUP_PATH}/time-off/decisions`;
	const item = buildBlockingRequest('ben', 2025);
	const api = await renderPreview({ proposal: { blockingRequests: [item] } });
	api.setResponse('POST', path, null);

	pressButton('Decline Ben Lindqvist, Nov 24 – 26');

	await getSecondRunOptions(api);
	expect(api.listRequests('POST', path)[0].body).toMatchObject({
		status: 'declined',
		entries: [{ id: item.request.id, positionIds: [] }],
	});
});
