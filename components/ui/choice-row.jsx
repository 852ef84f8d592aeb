import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';

import { Icon } from './icon';
import { ListRow } from './list-row';

const ICONS_BY_ROLE = {
	radio: { selected: CircleCheck, unselected: Circle },
	checkbox: { selected: SquareCheck, unselected: Square },
};

export function SelectionMark({ role, isSelected }) {
	const { selected, unselected } = ICONS_BY_ROLE[role];
	return isSelected ? (
		<Icon as={selected} color="tint" size={24} strokeWidth={2.2} />
	) : (
		<Icon as={unselected} color="outline" size={24} strokeWidth={1.4} />
	);
}

/** A ListRow that is a radio button or, with `role="checkbox"`, a checkbox. */
export function ChoiceRow({ role = 'radio', isSelected, ...props }) {
	return (
		<ListRow
			role={role}
			aria-checked={isSelected}
			trailing={<SelectionMark role={role} isSelected={isSelected} />}
			{...props}
		/>
	);
}
