import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildViewOnlyGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import RulesSheet from '../RulesSheet';

const RULES_PATH = `${GROUP_PATH}/rules`;
const PREVIEW_PATH = `${GROUP_PATH}/settings-preview`;

function buildPreview({ body: { effectiveDate } }) {
	const effect = {
		kind: 'holiday_removed',
		slotCount: 1,
		firstDate: '2027-07-04',
		lastDate: '2027-07-04',
	};
	return {
		preview: {
			effectiveDate: effectiveDate ?? '2027-11-10',
			effects: effectiveDate ? [effect] : [],
			workedCallCount: effectiveDate ? 1 : 0,
			completeMonths: [],
			changesOnCallNow: false,
		},
		previewHash: effectiveDate ?? 'default',
	};
}

async function openReview() {
	const onClose = jest.fn();
	const api = new InMemoryApi()
		.setResponse('POST', PREVIEW_PATH, buildPreview)
		.setResponse('PUT', RULES_PATH, buildGroup());
	await renderScreen(<RulesSheet onClose={onClose} />, { api });
	fireEvent(screen.getByLabelText('Use observed dates'), 'valueChange', true);
	// The handler stays pending until the review is confirmed or closed.
	fireEvent.press(screen.getByRole('button', { name: 'Save' }));
	await screen.findByText('Nov 10, 2027');
	return { api, onClose };
}

async function pickEarlierDate() {
	await pressButton(/^Starts/);
	fireEvent.press(await screen.findByRole('checkbox', { name: /November 1, 2027/ }));
	await screen.findByText('No longer counts 1 call as a holiday');
}

it('saves a dated rule from the default date once it is confirmed', async () => {
	const { api, onClose } = await openReview();

	await pressButton('Confirm change');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	expect(api.listRequests('PUT', RULES_PATH)).toMatchObject([
		{ body: { usesObservedHolidays: true, effectiveDate: null, previewHash: 'default' } },
	]);
});

it('saves a dated rule without a review if it applies to every date and has no effects', async () => {
	const api = new InMemoryApi()
		.setResponse('POST', PREVIEW_PATH, {
			preview: { ...buildPreview({ body: {} }).preview, effectiveDate: null },
			previewHash: 'trivial',
		})
		.setResponse('PUT', RULES_PATH, buildGroup());
	await renderScreen(<RulesSheet onClose={jest.fn()} />, { api });
	fireEvent(screen.getByLabelText('Use observed dates'), 'valueChange', true);

	await pressButton('Save');

	await waitFor(() =>
		expect(api.listRequests('PUT', RULES_PATH)).toMatchObject([
			{ body: { usesObservedHolidays: true, previewHash: 'trivial' } },
		]),
	);
});

it('warns that an earlier date rewrites worked calls', async () => {
	await openReview();

	await pickEarlierDate();

	expect(screen.getByText('This rewrites 1 call already worked.')).toBeOnTheScreen();
});

it('sends the picked date with the hash of its preview', async () => {
	const { api } = await openReview();
	await pickEarlierDate();

	await pressButton('Confirm change');

	await waitFor(() =>
		expect(api.listRequests('PUT', RULES_PATH)).toMatchObject([
			{ body: { effectiveDate: '2027-11-01', previewHash: '2027-11-01' } },
		]),
	);
});

it('keeps the form open and saves nothing when the review is closed', async () => {
	const { api, onClose } = await openReview();

	await fireEventAsync.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

	expect(screen.queryByText('When does it start?')).toBeNull();
	expect(onClose).not.toHaveBeenCalled();
	expect(api.listRequests('PUT', RULES_PATH)).toEqual([]);
});

it('names a rule that changed while the form was open', async () => {
	const api = new InMemoryApi().setStaleForm('PUT', RULES_PATH, { minRestHours: 10 }, buildGroup());
	await renderScreen(<RulesSheet onClose={jest.fn()} />, { api });

	await pressButton('Save');

	expect(await screen.findByText(/“Hours between shifts” is now 10/)).toBeOnTheScreen();
});

it('closes for a member who can no longer manage the group', async () => {
	const onClose = jest.fn();

	await renderScreen(<RulesSheet onClose={onClose} />, { group: buildViewOnlyGroup() });

	expect(onClose).toHaveBeenCalled();
});
