import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import CallShareEditorSheet from '../CallShareEditorSheet';
import MemberProfileSheet from '../MemberProfileSheet';
import MergeMembersSheet from '../MergeMembersSheet';

const BEN = buildMember('Ben Lindqvist');
const BEN_PATH = `${GROUP_PATH}/members/ben`;

it('keeps the typed phone number when the name changed meanwhile', async () => {
	const api = new InMemoryApi().setStaleForm('PUT', BEN_PATH, { displayName: 'Ben Lund' }, null);
	await renderScreen(<MemberProfileSheet member={BEN} onClose={jest.fn()} />, { api });
	fireEvent.changeText(screen.getByLabelText('Phone number'), '555-0142');

	await pressButton('Save');

	expect(await screen.findByText(/The name is now Ben Lund/)).toBeOnTheScreen();
	expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('555-0142');
});

it('disables the merge while the form has unsaved changes', async () => {
	const api = new InMemoryApi().setResponse('GET', `${GROUP_PATH}/members`, [
		{ id: 'ben', actions: ['merge'] },
	]);
	await renderScreen(<MemberProfileSheet member={BEN} onClose={jest.fn()} />, { api });

	fireEvent.changeText(screen.getByLabelText('Phone number'), '555-0142');

	expect(await screen.findByRole('button', { name: /Save your changes first/ })).toBeDisabled();
});

it('keeps a leave that was added while the share form was open', async () => {
	const leaves = [{ startDate: '2028-01-20', endDate: '2028-01-27' }];
	const path = `${BEN_PATH}/call-shares`;
	const api = new InMemoryApi().setStaleForm('PUT', path, { leaves }, null);
	const onClose = jest.fn();
	await renderScreen(<CallShareEditorSheet member={BEN} onClose={onClose} />, { api });
	await pressButton('Save');
	await screen.findByText(/now on leave Jan 20, 2028/);

	await pressButton('Save');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	expect(api.listRequests('PUT', path)[1].body.leaves).toEqual(leaves);
});

it('shows the clashes and restored calls before it merges, and keeps the entry that has an account', async () => {
	const path = `${BEN_PATH}/merges/carmen`;
	const plan = {
		displayName: 'Ben Lindqvist',
		movedCallCount: 3,
		restoredDates: ['2028-02-03'],
		clashes: [{ date: '2028-02-01', kind: 'overlap' }],
		erasesPersonalData: false,
		holdsPersonalData: false,
	};
	const api = new InMemoryApi()
		.setResponse('GET', `${GROUP_PATH}/members`, [{ id: 'ben', actions: ['merge'] }])
		.setResponse('GET', path, plan)
		.setResponse('POST', path, null);
	const carmen = buildGroup().members[2];
	await renderScreen(
		<MergeMembersSheet member={carmen} onMerged={jest.fn()} onClose={jest.fn()} />,
		{ api },
	);
	await pressButton('Ben Lindqvist');
	await screen.findByText('Two calls at the same time');
	expect(screen.getByText('Thu, Feb 3, 2028')).toBeOnTheScreen();

	await pressButton('Merge');

	await screen.findByText('Merged into Ben Lindqvist');
	expect(api.listRequests('POST', path)[0].body).toEqual({ seen: plan });
});
