import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroup, buildMember, buildPosition, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import {
	ASSIGNMENTS_PATH,
	OPEN_DAYS_PATH,
	buildAssignedDays,
	buildAssignment,
	buildCoveredAssignment,
	buildOpenDays,
	createCalendarApi,
} from '@/dev/testing/schedules';
import { selectCalendarView } from '@/hooks/calendarPeriod';

import CalendarScreen from '../CalendarScreen';

const EDITOR_GROUP = buildGroup({ permissions: ['participate', 'edit_schedule'] });
const POSITIONS = ['Primary', 'Backup', 'Echo'].map((name) => buildPosition(name));
const THREE_POSITION_DAYS = {
	'2027-11-17': {
		assignments: ['amara', 'carmen', 'ben'].map((memberId, index) =>
			buildAssignment(memberId, { positionId: POSITIONS[index].id }),
		),
	},
};

async function renderCalendar({ status, days, ...options } = {}) {
	const api = createCalendarApi({ status, days });
	await renderScreen(<CalendarScreen />, { api, ...options });
	return api;
}

beforeEach(() => {
	selectCalendarView('month');
});

const pressControl = async (label) => fireEvent.press(await screen.findByLabelText(label));

it('shows "Month is locked" and no sheet when an editor presses a day of a complete month', async () => {
	await renderCalendar({ status: 'complete', group: EDITOR_GROUP });

	await pressControl(/November 17/);

	expect(await screen.findByText('Month is locked')).toBeOnTheScreen();
	expect(screen.queryByLabelText('Save')).toBeNull();
});

it.each([
	['View Only', 'draft', [], buildViewOnlyGroup()],
	['Schedule Editor', 'draft', ['Auto-fill month', 'Mark complete'], EDITOR_GROUP],
	['Schedule Editor', 'complete', [], EDITOR_GROUP],
	['Owner', 'complete', ['Unlock'], buildGroup()],
])('offers %s in a %s month the actions %j', async (role, status, expected, group) => {
	await renderCalendar({ status, group });
	await screen.findByLabelText(/November 17/);

	const buttons = screen.queryAllByLabelText(/Auto-fill month|Mark complete|Unlock/);

	expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expected);
});

it('opens the week with every position when View Only presses a day', async () => {
	const group = buildViewOnlyGroup({ positions: POSITIONS });
	await renderCalendar({ group, days: THREE_POSITION_DAYS });

	await pressControl(/November 17/);

	expect(await screen.findByText('Nov 14 – 20')).toBeOnTheScreen();
	expect(screen.getByText('Carmen Ruiz')).toBeOnTheScreen();
});

it('shows the first chip, the viewer’s chip and a count of the other positions', async () => {
	const group = buildViewOnlyGroup({ positions: POSITIONS });
	await renderCalendar({ group, days: THREE_POSITION_DAYS });

	expect(await screen.findByLabelText(/November 17/)).toHaveTextContent('17AOBL+1');
});

it('shows an error with retry, and no days, when the month fails to load', async () => {
	const api = new InMemoryApi().setError('GET', ASSIGNMENTS_PATH, 500, 'http_500');
	await renderScreen(<CalendarScreen />, { api });

	expect(await screen.findByLabelText('Try again')).toBeOnTheScreen();
	expect(screen.queryByLabelText(/November 17/)).toBeNull();
	expect(screen.queryByText('Not assigned')).toBeNull();
});

it.each([
	['2028-03', 'March 2028'],
	['2028-13', 'November 2027'],
])('opens /?month=%s as %s', async (month, expectedTitle) => {
	await renderCalendar({ url: `/?month=${month}` });

	expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('shows an adjacent month without the network', async () => {
	const api = await renderCalendar();
	await screen.findByLabelText(/October 17/, { includeHiddenElements: true });
	api.isReachable = false;

	await pressControl('Previous month');

	expect(await screen.findByLabelText(/October 17/)).toBeOnTheScreen();
});

it('returns to the current month when Today is pressed', async () => {
	await renderCalendar({ url: '/?month=2028-03' });

	await pressControl('Today');

	expect(await screen.findByText('November 2027')).toBeOnTheScreen();
});

it('shows the month that is picked from the title', async () => {
	await renderCalendar();

	fireEvent.press(await screen.findByText('November 2027'));
	await pressControl('Next year');
	fireEvent.press(screen.getByRole('radio', { name: 'July 2028' }));

	expect(await screen.findByText('July 2028')).toBeOnTheScreen();
});

it('offers Swap in the week only for the viewer’s calls that have not begun', async () => {
	selectCalendarView('week');
	const days = buildAssignedDays({
		'2027-11-09': 'ben',
		'2027-11-10': 'amara',
		'2027-11-12': 'ben',
	});
	await renderCalendar({ days, group: buildViewOnlyGroup() });

	expect(await screen.findByLabelText(/^Swap/)).toHaveAccessibleName('Swap Fri, Nov 12');
});

it('warns an editor that nobody is on call while the month has no calls', async () => {
	await renderCalendar();

	expect(await screen.findByText('Nobody is on call now')).toBeOnTheScreen();
});

it('opens no sheet while offline', async () => {
	const api = await renderCalendar();
	await screen.findByLabelText(/November 17/);
	api.isReachable = false;
	await setIsOnline(false);

	await pressControl(/November 17/);

	expect(screen.queryByLabelText('Save')).toBeNull();
});

it.each([
	['Who takes call?', buildGroup({ members: [buildMember('Amara Okafor')] })],
	['Fill the schedule', buildGroup()],
])('shows the next step "%s" in a new group', async (title, group) => {
	await renderCalendar({ group });

	expect(await screen.findByText(title)).toBeOnTheScreen();
});

describe('on a Sunday at 3 AM', () => {
	const options = {
		now: '2027-11-14T03:00:00-06:00',
		days: buildAssignedDays({ '2027-11-13': 'ben', '2027-11-14': 'carmen' }),
	};

	it.each(['month', 'week'])('names Saturday’s member as on call in the %s view', async (view) => {
		selectCalendarView(view);
		await renderCalendar(options);

		const card = await screen.findByRole('button', { name: /On call now/ });

		expect(card).toHaveTextContent(/Ben Lindqvist/);
	});

	it('opens the week of Saturday', async () => {
		selectCalendarView('week');
		await renderCalendar(options);

		expect(await screen.findByText('Nov 7 – 13')).toBeOnTheScreen();
		expect(await screen.findByText('Now')).toBeOnTheScreen();
	});

	it('marks Saturday in the month', async () => {
		await renderCalendar(options);

		expect(await screen.findByLabelText(/, Now, /)).toHaveAccessibleName(/^Saturday, November 13/);
	});
});

it('leaves a day without a slot blank', async () => {
	const days = { ...buildAssignedDays({ '2027-11-12': 'ben' }), '2027-11-13': { assignments: [] } };
	await renderCalendar({ days });

	expect(await screen.findByLabelText('Saturday, November 13, No call')).toHaveTextContent('13');
});

it('offers Get cover in the week for the viewer’s running call', async () => {
	selectCalendarView('week');
	const days = buildAssignedDays({ '2027-11-09': 'ben' });
	await renderCalendar({ days, group: buildViewOnlyGroup() });

	expect(await screen.findByLabelText('Get cover for Tue, Nov 9')).toBeOnTheScreen();
});

describe('with a cover from 1 PM', () => {
	const days = { '2027-11-10': { assignments: [buildCoveredAssignment('2027-11-10')] } };

	it('shows both members in the month', async () => {
		await renderCalendar({ days });

		const cell = await screen.findByLabelText(/November 10.*Covering for Ben Lindqvist/);

		expect(cell).toHaveTextContent('10BLCR');
	});

	it('shows the hours of each, and for whom, in the week', async () => {
		selectCalendarView('week');
		await renderCalendar({ days });

		expect(await screen.findByText('Covering for Ben Lindqvist')).toBeOnTheScreen();
		expect(screen.getByText('7:00 AM – 1:00 PM')).toBeOnTheScreen();
		expect(screen.getByText('1:00 PM – Thu 7:00 AM')).toBeOnTheScreen();
	});
});

describe('with three positions', () => {
	const options = { group: buildGroup({ positions: POSITIONS }), days: THREE_POSITION_DAYS };

	it('shows only the position that is picked in the filter', async () => {
		await renderCalendar(options);

		await pressControl('Show position: All positions');
		fireEvent.press(await screen.findByRole('radio', { name: 'Echo' }));

		expect(await screen.findByLabelText(/November 17/)).toHaveTextContent('17BL');
	});

	it('gives a chip to the member who is highlighted in the legend', async () => {
		await renderCalendar(options);

		await pressControl('Highlight Ben Lindqvist');

		expect(screen.getByLabelText(/November 17/)).toHaveTextContent('17AOBL+1');
	});
});

it('has no position filter in a group with one position', async () => {
	await renderCalendar({ days: buildAssignedDays({ '2027-11-12': 'ben' }) });

	await screen.findByLabelText('Highlight Ben Lindqvist');

	expect(screen.queryByLabelText(/^Showing/)).toBeNull();
});

it('opens the list of open days from the banner', async () => {
	const openDays = buildOpenDays(['2027-12-10', '2028-01-10']);
	const api = createCalendarApi().setResponse('GET', OPEN_DAYS_PATH, openDays);
	await renderScreen(<CalendarScreen />, { api });

	fireEvent.press(await screen.findByText('2 open days, the first on Fri, Dec 10'));

	expect(screen).toHavePathname('/more/open-days');
});
