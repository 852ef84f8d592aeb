import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { buildMyCall, buildMySchedule } from '@/dev/testing/mySchedule';
import { renderScreen } from '@/dev/testing/rendering';
import { buildHours } from '@/dev/testing/swaps';

import MyScheduleScreen from '../MyScheduleScreen';

const SEEN_PATH = '/me/schedule/seen';
const OTHER_GROUP = { groupId: 'heart', groupName: 'Heart Center', positionId: 'other' };

async function renderMySchedule(calls, fields) {
	const api = new InMemoryApi()
		.setResponse('GET', '/me/schedule', buildMySchedule(calls, fields))
		.setResponse('POST', SEEN_PATH, undefined);
	await renderScreen(<MyScheduleScreen />, { api, now: '2027-11-09T07:00:00-06:00' });
	return api;
}

const buildBlock = (days, ...times) =>
	days.map((day) => {
		const date = `2027-11-${day}`;
		return buildMyCall(date, {
			blockStartDate: `2027-11-${days[0]}`,
			shift: buildHours(date, ...times),
		});
	});

it('shows the first call that has not ended as the next call', async () => {
	await renderMySchedule([buildMyCall('2027-11-08'), buildMyCall('2027-11-13')]);

	expect(await screen.findByText('Your next call · in 4 days')).toBeOnTheScreen();
});

it('shows the end of the block for a call in progress', async () => {
	await renderMySchedule(buildBlock(['09', '10', '11']));

	expect(await screen.findByText('Until Fri 7:00 AM')).toBeOnTheScreen();
});

it.each([
	[{ shift: buildHours('2027-11-19', '09:00', '19:00') }, '9:00 AM – 7:00 PM'],
	[{ ...OTHER_GROUP, site: '' }, 'Heart Center'],
	[{ ...OTHER_GROUP, site: 'Lakeview', isCovering: true }, 'Lakeview · Covering'],
	[OTHER_GROUP, 'Riverside Medical Center · Heart Center'],
	[{ positionName: 'Backup' }, 'Backup'],
	[{ isDraft: true }, 'Draft'],
	[{ hasSwapRequest: true }, 'Swap requested'],
	[{ hasCoverRequest: true }, 'Cover requested'],
	[{ hasOverlap: true }, 'Overlaps another of your calls'],
	[{ absenceType: 'vacation' }, 'During your vacation'],
	[{ isCover: true, coveringForName: 'Ben Lindqvist' }, 'Covering for Ben Lindqvist'],
	[{ change: 'new' }, 'New'],
	[{ change: 'changed' }, 'Changed'],
])('labels call %# as expected', async (fields, expected) => {
	await renderMySchedule([buildMyCall('2027-11-13'), buildMyCall('2027-11-19', fields)]);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('names the site once when all calls are in one group', async () => {
	await renderMySchedule([buildMyCall('2027-11-13'), buildMyCall('2027-11-19')]);

	expect(await screen.findAllByText(/Riverside Medical Center/)).toHaveLength(1);
});

it.each([
	[buildBlock([12, 13, 14]), 'Fri – Sun, Nov 12 – 14', 'Fri 7:00 AM – Mon 7:00 AM'],
	[
		buildBlock([12, 13, 14, 15, 16, 17, 18], '12:00'),
		'Fri – Thu, Nov 12 – 18',
		'Fri 12:00 PM – Fri, Nov 19, 12:00 PM',
	],
	[buildBlock([12, 14]), 'Fri & Sun, Nov 12 – 14', 'Sun 7:00 AM – Mon 7:00 AM'],
	[
		buildBlock([15, 16, 17, 22, 23, 24], '09:00', '19:00'),
		'Mon – Wed, Nov 15 – 24',
		'9:00 AM – 7:00 PM each day',
	],
])('shows block %# as one row with its dates and hours', async (calls, dates, hours) => {
	await renderMySchedule(calls);

	const row = await screen.findByRole('button', { name: dates });

	expect(row).toHaveTextContent(hours, { exact: false });
	expect(screen.getByText('November · 1 to go')).toBeOnTheScreen();
});

it('says who covers part of a call', async () => {
	const date = '2027-11-13';
	const cover = { shift: buildHours(date, '13:00', '07:00'), coveredByName: 'Ben Lindqvist' };
	await renderMySchedule([buildMyCall(date, { shift: buildHours(date, '07:00', '13:00') })], {
		coveredCalls: [buildMyCall(date, cover)],
	});

	expect(await screen.findByRole('button', { name: '7:00 AM – 1:00 PM' })).toHaveTextContent(
		/Ben Lindqvist covers Sat 1:00 PM – Sun 7:00 AM/,
	);
});

it('lists a lost call', async () => {
	await renderMySchedule([], { lostCalls: [buildMyCall('2027-11-13')], lastChangeId: 7 });

	expect(await screen.findByText('No longer yours')).toBeOnTheScreen();
	expect(screen.getByText('Sat, Nov 13')).toBeOnTheScreen();
});

it('reports the changes as seen only when the user leaves', async () => {
	const calls = [buildMyCall('2027-11-13', { change: 'new' })];
	const api = await renderMySchedule(calls, { lastChangeId: 7 });
	await screen.findByText('New');
	expect(api.listRequests('POST', SEEN_PATH)).toEqual([]);

	act(() => router.push('/messages'));

	await waitFor(() =>
		expect(api.listRequests('POST', SEEN_PATH)).toMatchObject([{ body: { lastChangeId: 7 } }]),
	);
});

it('labels a month whose calls are all drafts', async () => {
	await renderMySchedule([buildMyCall('2028-01-03', { isDraft: true })]);

	expect(await screen.findByText('January 2028 · draft')).toBeOnTheScreen();
});

it('shows the empty state when there is no call', async () => {
	await renderMySchedule([]);

	expect(await screen.findByText('No call coming up')).toBeOnTheScreen();
});
