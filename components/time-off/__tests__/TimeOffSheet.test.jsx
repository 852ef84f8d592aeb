import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { pressByRole } from '@/dev/testing/controls';
import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { WEDDING_ID, buildTimeOffEntry } from '@/dev/testing/timeOff';

import TimeOffSheet from '../TimeOffSheet';

const LIST_PATH = `${GROUP_PATH}/time-off`;
const ENTRY_PATH = `${LIST_PATH}/${WEDDING_ID}`;
const DATES = { startDate: '2027-12-10', endDate: '2027-12-20' };

const buildGroupSummary = (fields) => ({ site: '', role: 'owner', isCovering: false, ...fields });

async function renderSheet(props, api = new InMemoryApi()) {
	api.setResponse('POST', LIST_PATH, buildTimeOffEntry());
	await renderScreen(<TimeOffSheet onClose={jest.fn()} {...props} />, { api });
	return api;
}

async function saveAndGetBody(api) {
	await pressByRole('button', 'Save');
	await waitFor(() => expect(api.listRequests('POST', LIST_PATH)).toHaveLength(1));
	return api.listRequests('POST', LIST_PATH)[0].body;
}

it('offers no repetition for a vacation', async () => {
	await renderSheet();

	expect(screen.queryByText('Repeats')).not.toBeOnTheScreen();
});

it('shows a field error for a note of 201 characters', async () => {
	await renderSheet();

	fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'n'.repeat(201));
	await pressByRole('button', 'Save');

	expect(await screen.findByText('Use at most 200 characters.')).toBeOnTheScreen();
});

it('sends a weekly entry without an end', async () => {
	const api = await renderSheet();

	await pressByRole('button', /^Type/);
	await pressByRole('radio', /^No call/);
	fireEvent(screen.getByLabelText('Repeats'), 'valueChange', true);
	await pressByRole('checkbox', 'Wednesday');

	expect(await saveAndGetBody(api)).toMatchObject({
		type: 'no_call',
		days: ['wed'],
		weeksOfMonth: [],
		positionIds: [],
		startDate: '2027-11-09',
		endDate: null,
	});
});

it('omits an unticked group from groupIds', async () => {
	const [firstId, secondId] = [1, 2].map((index) => `00000000-0000-0000-0000-00000000000${index}`);
	const groups = [
		buildGroupSummary({ id: firstId, name: 'Lakeside' }),
		buildGroupSummary({ id: secondId, name: 'Mercy' }),
	];
	const api = new InMemoryApi().setResponse('GET', '/groups', groups);
	await renderSheet({ dates: DATES }, api);

	fireEvent.press(await screen.findByRole('checkbox', { name: /Mercy/ }));

	expect((await saveAndGetBody(api)).groupIds).toEqual([firstId]);
});

it('says that an unchanged declined entry is still declined', async () => {
	const entry = buildTimeOffEntry({ status: 'declined' });
	await renderSheet({ entry }, new InMemoryApi().setResponse('PUT', ENTRY_PATH, entry));

	await pressByRole('button', 'Save');

	expect(
		await screen.findByText('Nothing changed. This request is still declined.'),
	).toBeOnTheScreen();
});

it('keeps the typed note and takes the new dates after a stale save', async () => {
	const entry = buildTimeOffEntry();
	const api = new InMemoryApi().setStaleForm('PUT', ENTRY_PATH, { endDate: '2027-12-12' }, entry);
	await renderSheet({ entry }, api);
	fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Reunion');
	await pressByRole('button', 'Save');
	await screen.findByText(/The last day is now Sun, Dec 12/);

	await pressByRole('button', 'Save');

	await waitFor(() => expect(api.listRequests('PUT', ENTRY_PATH)).toHaveLength(2));
	expect(api.listRequests('PUT', ENTRY_PATH)[1].body).toMatchObject({
		endDate: '2027-12-12',
		note: 'Reunion',
	});
});
