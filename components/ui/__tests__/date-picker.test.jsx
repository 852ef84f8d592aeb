import { fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';

import { renderScreen } from '@/dev/testing/rendering';

import { DatePickerRow } from '../date-picker';
import { DateRangePicker } from '../date-range-picker';

const pressDate = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));

function StatefulRangePicker() {
	const [value, setValue] = useState(null);
	return <DateRangePicker value={value} onChange={setValue} />;
}

it('reports the date that is tapped in the month after the selected one', async () => {
	const onChange = jest.fn();
	await renderScreen(<DatePickerRow title="Start date" value="2027-01-31" onChange={onChange} />);

	fireEvent.press(screen.getByText('Jan 31, 2027'));
	fireEvent.press(screen.getByRole('button', { name: 'Next month' }));
	pressDate('Sunday, February 28, 2027');

	expect(onChange).toHaveBeenCalledWith('2027-02-28');
});

it.each([
	{ tappedDays: [10], expectedDays: [10] },
	{ tappedDays: [10, 12], expectedDays: [10, 11, 12] },
	{ tappedDays: [12, 10, 11], expectedDays: [10, 11] },
	{ tappedDays: [10, 12, 20], expectedDays: [20] },
])('selects days $expectedDays after taps on $tappedDays', async ({ tappedDays, expectedDays }) => {
	const buildName = (day) => new RegExp(` ${day}, `);
	await renderScreen(<StatefulRangePicker />);

	tappedDays.map(buildName).forEach(pressDate);

	const selectedLabels = screen
		.getAllByRole('checkbox', { checked: true })
		.map(({ props }) => props.accessibilityLabel);
	expect(selectedLabels).toEqual(expectedDays.map((day) => expect.stringMatching(buildName(day))));
});
