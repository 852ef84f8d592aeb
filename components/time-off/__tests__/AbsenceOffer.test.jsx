import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { GROUP_PATH } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';
import { COURSE_ID, WEDDING_ID } from '@/dev/testing/timeOff';
import { absenceOfferGroupId$, offerAbsenceCopies } from '@/state/timeOff';

import AbsenceOffer from '../AbsenceOffer';

const COPIES_PATH = `${GROUP_PATH}/time-off/copies`;
const ABSENCES = [
	{ id: WEDDING_ID, type: 'vacation', startDate: '2027-12-10', endDate: '2027-12-20' },
	{ id: COURSE_ID, type: 'cme', startDate: '2027-12-28', endDate: '2027-12-29' },
];

async function renderOffer(absences) {
	const api = new InMemoryApi()
		.setResponse('GET', `${GROUP_PATH}/time-off/copyable`, absences)
		.setResponse('POST', COPIES_PATH, { entryCount: 1 });
	await renderScreen(<AbsenceOffer />, { api });
	act(() => offerAbsenceCopies('cardiology'));
	return api;
}

it('copies the absences that stay ticked', async () => {
	const api = await renderOffer(ABSENCES);
	fireEvent.press(await screen.findByRole('checkbox', { name: /CME/ }));

	fireEvent.press(screen.getByRole('button', { name: 'Bring 1 entry' }));

	await screen.findByText('1 entry added to Time Out');
	expect(api.listRequests('POST', COPIES_PATH)[0].body).toEqual({ timeOffIds: [WEDDING_ID] });
});

it('ends the offer if there is no absence to copy', async () => {
	await renderOffer([]);

	await waitFor(() => expect(absenceOfferGroupId$.get()).toBeNull());
});
