import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { buildShift } from '@/dev/testing/schedules';

import MyScheduleScreen from '../MyScheduleScreen';

const buildCall = (date, fields) => ({
	groupId: 'cardiology',
	groupName: 'Cardiology',
	site: 'Riverside Medical Center',
	timeZone: 'America/Chicago',
	isCovering: false,
	positionId: 'primary',
	positionName: null,
	date,
	shift: buildShift(date),
	holidayLabels: [],
	isDraft: false,
	hasOverlap: false,
	hasSwapRequest: false,
	...fields,
});

function renderMySchedule(...calls) {
	const api = new InMemoryApi().setResponse('GET', '/me/schedule', { calls });
	return renderScreen(<MyScheduleScreen />, { api, now: '2027-11-09T07:00:00-06:00' });
}

it('shows the first call that has not ended as the next call', async () => {
	await renderMySchedule(buildCall('2027-11-08'), buildCall('2027-11-13'));

	expect(await screen.findByText('Your next call · in 4 days')).toBeOnTheScreen();
});

it('shows the end of a call in progress', async () => {
	await renderMySchedule(buildCall('2027-11-09'));

	expect(await screen.findByText('Until Wed 7:00 AM')).toBeOnTheScreen();
});

it.each([
	[{ site: '', groupName: 'Heart Center' }, 'Heart Center'],
	[{ isCovering: true }, 'Cardiology · Covering'],
	[{ positionName: 'Backup' }, 'Cardiology · Backup'],
	[{ isDraft: true }, 'Cardiology · Draft'],
	[{ hasSwapRequest: true }, 'Swap requested'],
	[{ hasOverlap: true }, 'Overlaps another of your calls'],
])('labels a call with %j as "%s"', async (fields, expected) => {
	await renderMySchedule(buildCall('2027-11-13'), buildCall('2027-11-19', fields));

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('labels a month whose calls are all drafts', async () => {
	await renderMySchedule(buildCall('2028-01-03', { isDraft: true }));

	expect(await screen.findByText('January 2028 · draft')).toBeOnTheScreen();
});

it('shows the empty state when there is no call', async () => {
	await renderMySchedule();

	expect(await screen.findByText('No call coming up')).toBeOnTheScreen();
});
