import { ExpoRoot } from 'expo-router';

import { ServicesContext } from '@/context/ServicesContext';

/** What an entry point renders: the routes in app/, with the entry point's services. */
export default function AppRoot({ services }) {
	return (
		<ServicesContext value={services}>
			<ExpoRoot context={require.context('../../app')} />
		</ServicesContext>
	);
}
