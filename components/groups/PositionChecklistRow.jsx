import { ChecklistRow } from '@/components/ui/checklist-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

/** A ChecklistRow of the active positions. `value` is a list of position ids. */
export default function PositionChecklistRow(props) {
	const { activePositions } = useCurrentGroup();
	const options = activePositions.map(({ id, name }) => ({ value: id, label: name }));
	return <ChecklistRow title="Positions" itemNoun="position" options={options} {...props} />;
}
