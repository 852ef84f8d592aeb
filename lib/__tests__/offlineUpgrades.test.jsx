import { screen } from '@testing-library/react-native';

import { findOperation, validateResponseBody } from '@/dev/testing/contract';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import releasedCache from '@/dev/testing/releasedQueryCache.json';
import { renderApp } from '@/dev/testing/rendering';

import { getQueryName, upgradeQueries } from '../offlineUpgrades';
import { UPGRADES } from '../upgrades';
import { upgradeMonth } from '../upgrades/month';

const RELEASED_QUERIES = releasedCache.clientState.queries;
const PATHS_BY_QUERY_NAME = {
	account: '/me',
	groups: '/groups',
	schedule: '/me/schedule',
	details: '/groups/id',
	memberActions: '/groups/id/members',
	month: '/groups/id/assignments',
	publicLink: '/groups/id/public-link',
	tallies: '/groups/id/tallies',
};

const findData = (queries, name) =>
	queries.find(({ queryKey }) => getQueryName(queryKey) === name)?.state.data;

it.each(
	upgradeQueries(RELEASED_QUERIES, UPGRADES).map((query) => [getQueryName(query.queryKey), query]),
)('converts the released %s query to the schema in openapi.json', (name, { state }) => {
	const operation = findOperation('GET', PATHS_BY_QUERY_NAME[name]);

	expect(() => validateResponseBody(operation, state.data)).not.toThrow();
});

it('passes the stored group to the upgrade of its queries', () => {
	const upgrades = { month: ({ month }, group) => `${group.name} ${month}` };

	expect(findData(upgradeQueries(RELEASED_QUERIES, upgrades), 'month')).toBe('Cardiology 2027-01');
});

it('drops a query whose upgrade returns undefined', () => {
	const queries = upgradeQueries(RELEASED_QUERIES, { tallies: () => undefined });

	expect(queries).toHaveLength(RELEASED_QUERIES.length - 1);
});

it('gives each call one segment that spans its shift', () => {
	const month = upgradeMonth(findData(RELEASED_QUERIES, 'month'), { weekendBlock: 'off' });
	const [{ memberId, segments }] = month.days[14].assignments;

	expect(segments).toMatchObject([
		{ memberId, startsAt: '2027-01-15T13:00:00Z', endDate: '2027-01-16', endTime: '07:00' },
	]);
});

it('starts the block of a Sunday on its Friday', () => {
	const group = { weekendBlock: 'friday_to_sunday' };
	const month = upgradeMonth(findData(RELEASED_QUERIES, 'month'), group);

	expect(month.days[16].assignments[0].blockStartDate).toBe('2027-01-15');
});

it.each([
	['/', /January 15.*Ben Lindqvist/],
	['/my-schedule', /Jan(uary)? 20/],
	['/tallies', /Ben Lindqvist/],
	['/more/members', /Ben Lindqvist/],
])('opens %s offline from the released copy', async (url, expectedLabel) => {
	const api = Object.assign(new InMemoryApi(), { isReachable: false });

	await renderApp({
		api,
		url,
		now: '2027-01-15T19:00:00Z',
		userId: findData(RELEASED_QUERIES, 'account').id,
		selectedGroupId: findData(RELEASED_QUERIES, 'details').id,
		storedItems: { 'evencall.queries': releasedCache },
	});

	expect(await screen.findAllByText('Offline')).not.toHaveLength(0);
	expect(screen.getAllByLabelText(expectedLabel)).not.toHaveLength(0);
});
