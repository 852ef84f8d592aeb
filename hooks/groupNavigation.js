import { useSelector } from '@legendapp/state/react';
import { router, useNavigationContainerRef } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { groupDestination$ } from '@/state/navigation';

/** The first step of `openGroup`: the picker or the invite leaves the stack, so that Back skips it. */
export function useDismissalToTabs() {
	const navigation = useNavigationContainerRef();
	const destination = useSelector(groupDestination$);
	useEffect(() => {
		if (destination) {
			navigation.dispatch(StackActions.popTo('(tabs)'));
		}
	}, [destination, navigation]);
}

/** The second step runs in the tabs, which ignore navigation until their group has loaded. */
export function useDestinationNavigation(loadedGroupId) {
	const destination = useSelector(groupDestination$);
	useEffect(() => {
		if (destination?.groupId === loadedGroupId) {
			groupDestination$.set(null);
			router.navigate(destination.href, { withAnchor: true });
		}
	}, [destination, loadedGroupId]);
}
