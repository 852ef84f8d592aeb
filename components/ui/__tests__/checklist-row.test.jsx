import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, pressByRole } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/rendering';

import { ChecklistRow } from '../checklist-row';
import { MIN_SEARCHABLE_COUNT } from '../search-field';

const OPTIONS = Array.from({ length: MIN_SEARCHABLE_COUNT }, (_, index) => ({
	value: `member-${index}`,
	label: `Doctor ${index}`,
}));

it('keeps the selected options that a search hides', async () => {
	const onChange = jest.fn();
	await renderScreen(
		<ChecklistRow
			title="Who"
			itemNoun="member"
			options={OPTIONS}
			value={['member-0']}
			onChange={onChange}
		/>,
	);
	await pressButton(/Who/);

	fireEvent.changeText(screen.getByLabelText('Search'), 'doctor 7');
	await pressByRole('checkbox', 'Doctor 7');

	expect(screen.getAllByRole('checkbox')).toHaveLength(1);
	expect(onChange).toHaveBeenCalledWith(['member-0', 'member-7']);
});
