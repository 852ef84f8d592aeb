import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
	buildMonthProposal,
	buildOverwritten,
	buildPendingRun,
	buildProposedRun,
} from '@/dev/testing/autofill';
import {
	FIRST_RUN_PATH,
	RUNS_PATH,
	SECOND_RUN_PATH,
	createAutofillApi,
	getButton,
	getSecondRunOptions,
	pressButton,
	renderPreview,
	renderSheet,
	waitForPreview,
	waitUntilClosed,
} from '@/dev/testing/autofillSheet';
import { setIsOnline } from '@/dev/testing/rendering';

it('starts one run for the month when it opens', async () => {
	const api = await renderPreview();

	expect(api.listRequests('POST', RUNS_PATH).map(({ body }) => body)).toEqual([
		{ month: '2027-11', monthCount: 1, replacesAll: false, fillsPastDays: null, pins: [] },
	]);
});

it('shows progress and disables Apply while the run is pending', async () => {
	await renderSheet(createAutofillApi(buildPendingRun()));

	expect(await screen.findByRole('progressbar', { name: 'Filling November…' })).toBeOnTheScreen();
	expect(getButton('Apply')).toBeDisabled();
});

it('polls until the run is proposed and no longer', async () => {
	const responses = [buildPendingRun(), buildProposedRun()];
	const api = await renderSheet(createAutofillApi(() => responses.shift()));
	await waitForPreview();

	await act(() => jest.advanceTimersByTimeAsync(5000));

	expect(api.listRequests('GET', FIRST_RUN_PATH)).toHaveLength(2);
});

it('labels and explains the fallback engine', async () => {
	await renderPreview({ engine: 'fallback' });

	expect(screen.getByText('Preview · Fallback')).toBeOnTheScreen();
	expect(screen.getByText(/a simpler method applied the same rules/)).toBeOnTheScreen();
});

it('applies the run and closes', async () => {
	const api = await renderPreview();

	pressButton('Apply');

	await waitUntilClosed();
	expect(api.listRequests('POST', `${FIRST_RUN_PATH}/apply`)).toHaveLength(1);
});

it('reports the filled and open days after Apply', async () => {
	await renderPreview({ proposal: { filledCount: 27, openCount: 3, changedCount: 27 } });

	pressButton('Apply');

	expect(await screen.findByText('27 days filled in November 2027; 3 left open')).toBeOnTheScreen();
});

it('disables Apply when it would change nothing', async () => {
	await renderPreview({ proposal: { filledCount: 0, openCount: 30, changedCount: 0 } });

	expect(getButton('Apply')).toBeDisabled();
});

it('applies over manual days and swaps only after a confirmation', async () => {
	const overwritten = buildOverwritten({ manualCount: 2, swapCount: 1 });
	const api = await renderPreview({ proposal: { overwritten } });

	pressButton('Apply');

	await screen.findByText(/^Apply overwrites 2 days set by hand and 1 swapped day\. You can undo/);
	expect(api.listRequests('POST', `${FIRST_RUN_PATH}/apply`)).toEqual([]);
	pressButton('Overwrite');
	await waitUntilClosed();
});

it('does not label a result that was cut short as optimized', async () => {
	await renderPreview({ proposal: { isCutShort: true } });

	expect(screen.getByText('Preview · Time limit reached')).toBeOnTheScreen();
});

it('deletes the run on Discard', async () => {
	const api = await renderPreview();

	pressButton('Discard');

	await waitFor(() => expect(api.listRequests('DELETE', FIRST_RUN_PATH)).toHaveLength(1));
});

it('starts a new run when Replace all is ticked', async () => {
	const api = await renderPreview();

	fireEvent.press(screen.getByRole('checkbox', { name: /Replace all/ }));

	expect(getButton('Apply')).toBeDisabled();
	expect(await getSecondRunOptions(api)).toMatchObject({ replacesAll: true });
});

it('starts a new run when past days are switched off', async () => {
	const months = [buildMonthProposal({ pastOpenDates: ['2027-11-01', '2027-11-02'] })];
	const api = await renderPreview({ months });

	fireEvent(screen.getByLabelText('Fill past days'), 'valueChange', false);

	expect(await getSecondRunOptions(api)).toMatchObject({ fillsPastDays: false });
});

it('starts a new run for the chosen number of months', async () => {
	const api = await renderPreview();

	pressButton('Months to fill: 1 month');
	fireEvent.press(screen.getByText('6 months'));

	expect(await getSecondRunOptions(api)).toMatchObject({ monthCount: 6 });
});

it('disables Apply while offline', async () => {
	await renderPreview();

	setIsOnline(false);

	expect(getButton('Apply')).toBeDisabled();
});

it('shows a new preview, without applying it, when the proposal is stale', async () => {
	const api = await renderPreview({ engine: 'fallback' });
	api.setError('POST', `${FIRST_RUN_PATH}/apply`, 409, 'proposal_stale');

	pressButton('Apply');

	await screen.findByText('Preview · Optimized');
	expect(screen.getByText(/Something changed since the last preview/)).toBeOnTheScreen();
	expect(api.listRequests('POST', `${SECOND_RUN_PATH}/apply`)).toEqual([]);
});

it('keeps the preview when Apply fails', async () => {
	const api = await renderPreview();
	api.setError('POST', `${FIRST_RUN_PATH}/apply`, 503, 'service_unavailable');

	pressButton('Apply');

	expect(await screen.findByText(/Evencall is unavailable/)).toBeOnTheScreen();
	expect(getButton('Apply')).toBeEnabled();
});

it('retries a failed run with a new run', async () => {
	await renderSheet(
		createAutofillApi(buildPendingRun({ status: 'failed', error: 'autofill_timed_out' })),
	);
	await screen.findByText(/This took too long/);

	pressButton('Try again');

	expect(await waitForPreview()).toBeOnTheScreen();
});

it('shows why a run could not be created', async () => {
	await renderSheet(createAutofillApi().setError('POST', RUNS_PATH, 403, 'month_locked'));

	expect(await screen.findByText('Month is locked')).toBeOnTheScreen();
});
