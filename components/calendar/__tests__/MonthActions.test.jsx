import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH } from '@/dev/testing/groups';
import { renderScreen } from '@/dev/testing/rendering';
import {
	buildAssignedDays,
	buildAssignment,
	buildConflict,
	buildMonth,
	createCalendarApi,
} from '@/dev/testing/schedules';

import MonthActions from '../MonthActions';

const COMPLETION_PATH = `${GROUP_PATH}/months/complete`;

async function openConfirmation({ days, ...completion } = {}) {
	const api = createCalendarApi({ days }).setResponse('POST', COMPLETION_PATH, ({ body }) => ({
		completedMonths: body.months,
		unreachedMemberIds: [],
		...completion,
	}));
	await renderScreen(<MonthActions schedule={buildMonth('2027-11', { days })} />, { api });
	await pressButton('Mark complete');
	return api;
}

it('lists the open days', async () => {
	await openConfirmation({ days: buildAssignedDays({ '2027-11-02': 'ben' }) });

	expect(await screen.findByText('Nov 1, Nov 3 – 30')).toBeOnTheScreen();
});

it('lists the conflicts', async () => {
	const conflicts = [buildConflict('consecutive_limit', { dayCount: 3, limit: 2 })];
	const assignments = [buildAssignment('ben', { conflicts })];

	await openConfirmation({ days: { '2027-11-17': { assignments } } });

	const expected = 'Nov 17, Ben Lindqvist: 3 days in a row (limit 2)';
	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('completes the selected later months in the same request', async () => {
	const days = buildAssignedDays({ '2027-12-02': 'ben', '2028-01-02': 'ben' });
	const api = await openConfirmation({ days });

	fireEvent.press(await screen.findByText('December too'));
	fireEvent.press(await screen.findByText('January too'));
	await pressButton('Complete anyway');

	expect(await screen.findByText(/November, December and January are final/)).toBeOnTheScreen();
	expect(api.listRequests('POST', COMPLETION_PATH)).toHaveLength(1);
});

it('names the members who were not notified, and offers the PDF and invites', async () => {
	await openConfirmation({ unreachedMemberIds: ['ben', 'carmen'] });

	await pressButton('Complete anyway');

	expect(await screen.findByText('Ben Lindqvist and Carmen Ruiz')).toBeOnTheScreen();
	expect(screen.getByLabelText('Share November as PDF')).toBeOnTheScreen();
	expect(screen.getByLabelText('Invite them')).toBeOnTheScreen();
});

it('reports no notice if the month was complete already', async () => {
	await openConfirmation({ completedMonths: [] });

	await pressButton('Complete anyway');

	expect(await screen.findByText('November was already final.')).toBeOnTheScreen();
});
