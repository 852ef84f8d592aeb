import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { GROUP_PATH, buildGroup, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import GroupSettingsScreen from '../GroupSettingsScreen';

it('shows no setting to a member who cannot manage the group', async () => {
	await renderScreen(<GroupSettingsScreen />, { group: buildViewOnlyGroup() });

	expect(screen.getByText('Only the Owner can change these')).toBeOnTheScreen();
	expect(screen.queryByRole('button', { name: 'Delete group' })).toBeNull();
});

it('sends the changed rule with the stored values of the others', async () => {
	const group = buildGroup({ minDaysBetweenCalls: 3 });
	const api = new InMemoryApi().setResponse('PUT', `${GROUP_PATH}/rules`, group);
	await renderScreen(<GroupSettingsScreen />, { api, group });

	fireEvent.press(screen.getByRole('button', { name: /^Rules/ }));
	fireEvent.press(screen.getByRole('button', { name: 'Increase Days between calls' }));
	fireEvent.press(screen.getByRole('button', { name: 'Save' }));

	await waitFor(() =>
		expect(api.listRequests('PUT', `${GROUP_PATH}/rules`)).toMatchObject([
			{ body: { hasHolidayCap: true, minDaysBetweenCalls: 4 } },
		]),
	);
});

it('lists the affected data before deleting the group', async () => {
	const api = new InMemoryApi();
	await renderScreen(<GroupSettingsScreen />, { api });

	fireEvent.press(screen.getByRole('button', { name: 'Delete group' }));

	expect(await screen.findByText(/every past and future call.*3 members/)).toBeOnTheScreen();
	expect(api.listRequests('DELETE', GROUP_PATH)).toEqual([]);
});

it('shows a change that starts later with the hours until then', async () => {
	const change = {
		effectiveDate: '2027-12-01',
		positionId: null,
		settingNames: ['shift_start'],
		previous: { timeZone: 'America/Chicago', shiftStart: '08:00' },
	};
	await renderScreen(<GroupSettingsScreen />, { group: buildGroup({ upcomingChanges: [change] }) });

	expect(screen.getByText('New shift start from Dec 1, 2027')).toBeOnTheScreen();
	expect(screen.getByText('Until then: 8:00 AM, Chicago time')).toBeOnTheScreen();
});
