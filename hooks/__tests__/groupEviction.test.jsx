import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { buildGroup } from '@/dev/testing/groups';
import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import { useFormerGroupEviction } from '../groupEviction';
import { buildGroupKey, buildUserKey } from '../queryKeys';

const buildSummary = (id) => ({ id, name: id, site: '', role: 'view_only', isCovering: false });

function EvictionHost({ onRender }) {
	useFormerGroupEviction();
	onRender(useQueryClient());
	return null;
}

it('erases only the cached data of a group that left the list', async () => {
	const groupIds = ['cardiology', 'renal'];
	const api = new InMemoryApi().setResponse('GET', '/groups', groupIds.map(buildSummary));
	const onRender = jest.fn();
	await renderScreen(<EvictionHost onRender={onRender} />, { api });
	await act(() => jest.advanceTimersByTimeAsync(1));
	const [queryClient] = onRender.mock.lastCall;
	groupIds.forEach((id) => queryClient.setQueryData(buildGroupKey(id), buildGroup({ id })));

	api.setResponse('GET', '/groups', [buildSummary('cardiology')]);
	await act(async () => {
		await queryClient.invalidateQueries({ queryKey: buildUserKey() });
		await jest.advanceTimersByTimeAsync(1);
	});

	const cachedIds = groupIds.filter((id) => queryClient.getQueryData(buildGroupKey(id)));
	expect(cachedIds).toEqual(['cardiology']);
});
