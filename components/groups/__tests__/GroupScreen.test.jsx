import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@/dev/testing/InMemoryApi';
import { renderScreen } from '@/dev/testing/rendering';

import GroupScreen from '../GroupScreen';

const buildSummary = (id) => ({ id, name: id, site: '', role: 'view_only', isCovering: true });

it('names the current group for a member of several groups', async () => {
	const api = new InMemoryApi().setResponse(
		'GET',
		'/groups',
		['cardiology', 'heart'].map(buildSummary),
	);

	await renderScreen(<GroupScreen title="Tallies" />, { api });

	expect(await screen.findByText('Cardiology · Riverside Medical Center')).toBeOnTheScreen();
});
