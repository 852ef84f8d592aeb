import { Stack, Tabs, router } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';

import { dismissToGroup, openGroup } from '@/hooks/groups';

const EmptyScreen = () => null;

function renderRoutes(initialUrl) {
	return renderRouter(
		{
			_layout: () => (
				<Stack>
					<Stack.Screen name="(tabs)" dangerouslySingular />
				</Stack>
			),
			'(tabs)/_layout': () => <Tabs />,
			'(tabs)/index': EmptyScreen,
			'(tabs)/more': EmptyScreen,
			'groups/_layout': () => <Stack />,
			'groups/index': EmptyScreen,
		},
		{ initialUrl },
	);
}

it('leaves only the Calendar in the stack after repeated visits to the picker', () => {
	const routes = renderRoutes('/groups');

	act(() => dismissToGroup('first'));
	for (const groupId of ['second', 'third']) {
		act(() => router.navigate('/more'));
		act(() => router.push('/groups'));
		act(() => dismissToGroup(groupId));
	}

	expect(routes.getPathname()).toBe('/');
	expect(router.canGoBack()).toBe(false);
});

it('adds no stack entry when openGroup is called repeatedly inside the tabs', () => {
	const routes = renderRoutes('/');

	act(() => openGroup('first'));
	act(() => openGroup('second', '/more'));

	expect(routes.getPathname()).toBe('/more');
	expect(router.canDismiss()).toBe(false);
});
