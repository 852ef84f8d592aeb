import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '@/dev/testing/rendering';
import { OPEN_DAYS_PATH, buildOpenDays, createCalendarApi } from '@/dev/testing/schedules';

import OpenDaysScreen from '../OpenDaysScreen';

function renderOpenDays(...openDaysArguments) {
	const openDays = buildOpenDays(...openDaysArguments);
	const api = createCalendarApi().setResponse('GET', OPEN_DAYS_PATH, openDays);
	return renderScreen(<OpenDaysScreen />, { api });
}

it('lists the open days of every month', async () => {
	await renderOpenDays(['2027-12-10', '2028-01-10'], { monthStatus: 'complete' });

	expect(await screen.findByText('December 2027 · Final')).toBeOnTheScreen();
	expect(screen.getByText('January 2028 · Final')).toBeOnTheScreen();
});

it('opens the Day Sheet of a day in a draft month', async () => {
	await renderOpenDays(['2027-12-10']);

	fireEvent.press(await screen.findByLabelText('Assign Fri, Dec 10'));

	expect(await screen.findByLabelText('Save')).toBeOnTheScreen();
});

it('names a month that is about to begin without calls', async () => {
	await renderOpenDays([], { unfilledMonth: '2027-12' });

	expect(await screen.findByText('December has no calls yet')).toBeOnTheScreen();
	expect(screen.queryByText('No open days')).toBeNull();
});
