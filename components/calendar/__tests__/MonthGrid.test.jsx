import { render } from '@testing-library/react-native';

import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { buildGroup } from '@/dev/testing/groups';
import { buildAssignment } from '@/dev/testing/schedules';

import MonthGrid from '../MonthGrid';

it('re-renders only the cell whose assignee changed', () => {
	const group = buildGroup();
	// A marker's icon renders each time that its cell does.
	const icons = [jest.fn(), jest.fn()];
	function buildGrid(memberIds) {
		const days = memberIds.map((memberId, index) => ({
			date: `2027-11-0${index + 1}`,
			assignments: [buildAssignment(memberId)],
			marker: { icon: icons[index], label: 'Marker' },
		}));
		return (
			<CurrentGroupProvider group={group}>
				<MonthGrid month="2027-11" days={days} />
			</CurrentGroupProvider>
		);
	}
	const { rerender } = render(buildGrid(['amara', 'ben']));

	rerender(buildGrid(['amara', 'carmen']));

	expect(icons.map((icon) => icon.mock.calls.length)).toEqual([1, 2]);
});
