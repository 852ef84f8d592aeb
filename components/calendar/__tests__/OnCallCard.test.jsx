import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { Text } from '@/components/ui/text';
import { buildGroup, buildMember, buildPosition } from '@/dev/testing/groups';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import {
	buildAssignedDays,
	buildAssignment,
	buildCoveredAssignment,
	createCalendarApi,
} from '@/dev/testing/schedules';
import { useToday } from '@/hooks/onCall';

import SummaryCard from '../SummaryCard';

const DAYS = buildAssignedDays({
	'2027-02-28': 'amara',
	'2027-03-01': 'ben',
	'2027-03-02': 'carmen',
});

async function renderOfflineCard(now, { group, days = DAYS } = {}) {
	const api = createCalendarApi({ days });
	await renderScreen(<SummaryCard />, { api, group, now });
	await screen.findByText(/^On call now/);
	api.isReachable = false;
	await setIsOnline(false);
}

const getCard = () => screen.getByRole('button', { name: /On call now/ });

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

it('gives no end time for open days that continue to the last loaded day', async () => {
	await renderOfflineCard('2027-03-10T12:00:00-06:00');

	expect(getCard()).toHaveTextContent(/Not assignedNobody scheduled through April$/);
});

it('hands off offline to a cover, and says for whom and until when', async () => {
	const days = { '2027-03-01': { assignments: [buildCoveredAssignment('2027-03-01')] } };
	await renderOfflineCard('2027-03-01T12:59:00-06:00', { days });
	expect(getCard()).toHaveTextContent(/Ben LindqvistUntil Mon 1:00 PM · then Carmen Ruiz/);

	await advanceOneMinute();

	expect(getCard()).toHaveTextContent(/Carmen RuizCovering for Ben Lindqvist until Tue 7:00 AM/);
});

it('hands off offline from the day position to the night position', async () => {
	const assignments = [
		buildAssignment('ben', { positionId: 'day', startTime: '07:00', endTime: '19:00' }),
		buildAssignment('carmen', { positionId: 'night', startTime: '19:00', endTime: '07:00' }),
	];
	const group = buildGroup({ positions: [buildPosition('Day'), buildPosition('Night')] });
	const days = { '2027-03-01': { assignments } };
	await renderOfflineCard('2027-03-01T18:59:00-06:00', { days, group });
	expect(getCard()).toHaveTextContent(/DayBen LindqvistUntil Mon 7:00 PM · then Carmen Ruiz$/);

	await advanceOneMinute();

	expect(getCard()).toHaveTextContent(/NightCarmen Ruiz/);
	expect(getCard()).not.toHaveTextContent(/Ben/);
});

it('shows the end of a member’s whole week', async () => {
	const dates = [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-03-0${day}`);
	const days = buildAssignedDays(Object.fromEntries(dates.map((date) => [date, 'ben'])));

	await renderOfflineCard('2027-03-01T12:00:00-06:00', { days });

	expect(getCard()).toHaveTextContent(/Until Mon, Mar 8, 7:00 AM/);
});

it('says when the next call begins on a Saturday without a slot', async () => {
	const mondayCall = buildAssignment('ben', { startTime: '09:00', endTime: '19:00' });
	const days = {
		'2027-03-06': { assignments: [] },
		'2027-03-07': { assignments: [] },
		'2027-03-08': { assignments: [mondayCall] },
	};
	const api = createCalendarApi({ days });

	await renderScreen(<SummaryCard />, { api, now: '2027-03-06T12:00:00-06:00' });

	expect(await screen.findByText('Next begins Mon 9:00 AM · Ben Lindqvist')).toBeOnTheScreen();
	expect(screen.queryByText('Not assigned')).toBeNull();
});

it('says offline that no call is running in the last saved month', async () => {
	const days = { ...DAYS, '2027-04-10': { assignments: [] } };
	await renderOfflineCard('2027-03-02T12:00:00-06:00', { days });

	jest.setSystemTime(new Date('2027-04-10T12:00:00-05:00'));
	await advanceOneMinute();

	expect(await screen.findByText('No call right now')).toBeOnTheScreen();
});

it('cannot tell who is on call while an adjacent date is not saved', async () => {
	const days = { ...DAYS, '2027-04-30': { assignments: [] } };
	await renderOfflineCard('2027-03-02T12:00:00-06:00', { days });

	jest.setSystemTime(new Date('2027-04-30T12:00:00-05:00'));
	await advanceOneMinute();

	expect(await screen.findByText('Can’t tell who is on call')).toBeOnTheScreen();
});

it('lists who is next when pressed', async () => {
	await renderOfflineCard('2027-03-01T12:00:00-06:00');

	fireEvent.press(getCard());

	expect(await screen.findByText('Next: Carmen Ruiz, from Tue 7:00 AM')).toBeOnTheScreen();
});

it('dials the member on call while offline', async () => {
	const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
	const phone = { phoneNumber: '312-555-0142', phoneUri: 'tel:3125550142' };
	const members = [buildMember('Amara Okafor'), buildMember('Ben Lindqvist', phone)];
	await renderOfflineCard('2027-03-01T12:00:00-06:00', { group: buildGroup({ members }) });

	fireEvent.press(screen.getByLabelText('Call Ben Lindqvist'));

	expect(openUrl).toHaveBeenCalledWith('tel:3125550142');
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
	await renderOfflineCard('2027-03-01T12:00:00-06:00', { group: buildGroup({ timeZone }) });

	expect(screen.getByText(`${expected} · then Carmen Ruiz`)).toBeOnTheScreen();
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
