import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/text';
import { buildGroup, buildMember, buildPosition } from '@/dev/testing/groups';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { buildAssignedDays, buildAssignment, createCalendarApi } from '@/dev/testing/schedules';
import { useToday } from '@/hooks/onCall';

import SummaryCard from '../SummaryCard';

const DAYS = buildAssignedDays({
	'2027-02-28': 'amara',
	'2027-03-01': 'ben',
	'2027-03-02': 'carmen',
});

async function renderOfflineCard(now, group) {
	const api = createCalendarApi({ days: DAYS });
	await renderScreen(<SummaryCard />, { api, group, now });
	await screen.findByText('On call now');
	api.isReachable = false;
	await setIsOnline(false);
}

const advanceOneMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000));

it.each([
	['2027-03-02', 'Ben Lindqvist', 'Carmen Ruiz'],
	['2027-03-01', 'Amara Okafor', 'Ben Lindqvist'],
])('hands off offline at 07:00 on %s from %s to %s', async (date, previousName, nextName) => {
	await renderOfflineCard(`${date}T06:59:00-06:00`);
	expect(screen.getByText(previousName)).toBeOnTheScreen();

	await advanceOneMinute();

	expect(screen.getByText(nextName)).toBeOnTheScreen();
});

it('names nobody once every saved shift has ended', async () => {
	await renderOfflineCard('2027-03-02T12:00:00-06:00');

	jest.setSystemTime(new Date('2027-05-01T12:00:00-06:00'));
	await advanceOneMinute();

	expect(await screen.findByText('Can’t tell who is on call')).toBeOnTheScreen();
});

it('shows "Not assigned" for a removed member', async () => {
	const members = [buildMember('Amara Okafor'), buildMember('Ben Lindqvist', { isRemoved: true })];

	await renderOfflineCard('2027-03-01T12:00:00-06:00', buildGroup({ members }));

	expect(screen.getByText('Not assigned')).toBeOnTheScreen();
});

it('names a later position that has nobody on call', async () => {
	const positions = ['Primary', 'Backup', 'Echo'].map((name) => buildPosition(name));
	const assignments = ['amara', 'ben', null].map((memberId, index) =>
		buildAssignment(memberId, { positionId: positions[index].id }),
	);
	const api = createCalendarApi({ days: { '2027-11-09': { assignments } } });

	await renderScreen(<SummaryCard />, { api, group: buildGroup({ positions }) });

	expect(await screen.findByText('Echo not assigned')).toBeOnTheScreen();
});

it.each([
	['America/Chicago', 'Until Tue 7:00 AM'],
	['America/Regina', 'Until Tue 7:00 AM CST'],
])('shows the hand-off of a group in %s as "%s"', async (timeZone, expected) => {
	await renderOfflineCard('2027-03-01T12:00:00-06:00', buildGroup({ timeZone }));

	expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('changes the group’s date at its midnight, before the hand-off', async () => {
	function TodayLabel() {
		return <Text>{useToday()}</Text>;
	}
	const now = '2027-03-01T23:59:00-06:00';
	await renderScreen(<TodayLabel />, { api: createCalendarApi(), now });
	await screen.findByText('2027-03-01');

	await advanceOneMinute();

	expect(screen.getByText('2027-03-02')).toBeOnTheScreen();
});
