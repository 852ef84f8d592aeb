import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { pressByRole } from '@/dev/testing/controls';
import { GROUP_PATH, buildGroup, buildLimit, buildMember } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import LimitsSection from '../LimitsSection';

const PATH = `${GROUP_PATH}/limits`;
const MEMBERS = ['Amara Okafor', 'Ben Lindqvist'].map((name) =>
	buildMember(name, { id: randomUUID() }),
);

async function renderLimits(limits = []) {
	const api = new InMemoryApi()
		.setResponse('POST', PATH, buildLimit())
		.setResponse('PUT', `${PATH}/limit`, buildLimit())
		.setResponse('DELETE', `${PATH}/limit`);
	await renderScreen(<LimitsSection />, { api, group: buildGroup({ members: MEMBERS, limits }) });
	return api;
}

const waitForRequest = (api, method, path, request) =>
	waitFor(() => expect(api.listRequests(method, path)).toMatchObject([request]));

it('adds a common limit for everyone, including later members', async () => {
	const api = await renderLimits();

	await pressByRole('button', 'Add limit');
	await pressByRole('button', '3 calls in 14 days');
	await pressByRole('button', 'Save');

	await waitForRequest(api, 'POST', PATH, {
		body: { maxCount: 3, period: 'days', periodLength: 14, memberIds: [], positionIds: [] },
	});
});

it('requires the member of a limit for one member', async () => {
	await renderLimits();

	await pressByRole('button', 'Add limit');
	await pressByRole('button', /for one member/);
	await pressByRole('button', 'Save');

	expect(await screen.findByText('Choose at least one member.')).toBeOnTheScreen();
});

it('does not extend the limit of a removed member to everyone', async () => {
	const api = await renderLimits([buildLimit({ memberIds: [randomUUID()] })]);

	await pressByRole('button', /^… takes/);
	await pressByRole('button', 'Save');

	expect(api.listRequests('PUT', `${PATH}/limit`)).toEqual([]);
});

it('sends an edited limit with the values that were seen', async () => {
	const memberIds = [MEMBERS[1].id];
	const api = await renderLimits([buildLimit({ memberIds })]);

	await pressByRole('button', /^Ben Lindqvist takes at most 1 weekend a month/);
	await pressByRole('button', /^At most/);
	await pressByRole('radio', '2');
	await pressByRole('button', 'Save');

	await waitForRequest(api, 'PUT', `${PATH}/limit`, {
		body: { maxCount: 2, memberIds, seen: { maxCount: 1 } },
	});
});

it('deletes a limit after a confirmation', async () => {
	const api = await renderLimits([buildLimit()]);

	await pressByRole('button', /^Actions for/);
	await pressByRole('button', 'Delete');
	await pressByRole('button', 'Delete limit');

	await waitForRequest(api, 'DELETE', `${PATH}/limit`, {});
});
