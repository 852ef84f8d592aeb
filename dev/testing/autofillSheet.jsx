import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import AutofillSheet from '@/components/autofill/AutofillSheet';

import { buildPendingRun, buildProposedRun } from './autofill';
import { GROUP_PATH, buildGroup } from './groups';
import { renderScreen } from './rendering';
import { createCalendarApi } from './schedules';

export const RUNS_PATH = `${GROUP_PATH}/autofill`;
export const FIRST_RUN_PATH = `${RUNS_PATH}/run-1`;
export const SECOND_RUN_PATH = `${RUNS_PATH}/run-2`;

function SheetHost() {
	const [isOpen, setIsOpen] = useState(true);
	return isOpen && <AutofillSheet month="2027-11" onClose={() => setIsOpen(false)} />;
}

export function createAutofillApi(run = buildProposedRun()) {
	let runCount = 0;
	return createCalendarApi()
		.setResponse('POST', RUNS_PATH, () => buildPendingRun({ id: `run-${++runCount}` }))
		.setResponse('GET', FIRST_RUN_PATH, run)
		.setResponse('GET', SECOND_RUN_PATH, buildProposedRun({ id: 'run-2' }))
		.setResponse('POST', `${FIRST_RUN_PATH}/apply`, { changeSetId: 1 })
		.setResponse('POST', `${SECOND_RUN_PATH}/apply`, { changeSetId: 1 });
}

export async function renderSheet(api = createAutofillApi(), group = buildGroup()) {
	await renderScreen(<SheetHost />, { api, group });
	return api;
}

export const waitForPreview = () => screen.findByText(/^Preview · /);

export async function renderPreview(runFields, group) {
	const api = await renderSheet(createAutofillApi(buildProposedRun(runFields)), group);
	await waitForPreview();
	return api;
}

export const getButton = (name) => screen.getByRole('button', { name });

export const pressButton = (name) => fireEvent.press(getButton(name));

export const waitUntilClosed = () =>
	waitFor(() => expect(screen.queryByText('Discard')).toBeNull());

export async function getSecondRunOptions(api) {
	await waitFor(() => expect(api.listRequests('GET', SECOND_RUN_PATH)).toHaveLength(1));
	await waitForPreview();
	return api.listRequests('POST', RUNS_PATH)[1].body;
}
