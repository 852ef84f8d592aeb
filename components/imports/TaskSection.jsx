import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import PositionSheet from '@/components/positions/PositionSheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { MAX_ACTIVE_POSITION_COUNT } from '@/schemas/group';

import ListSheetRow from './ListSheetRow';

const MAX_INLINE_TASK_COUNT = 8;

/** Maps the file's tasks to positions. Absent if one task goes to the group's only position. */
export default function TaskSection({ tasks, onChoose }) {
	const { group, activePositions, hasPermission } = useCurrentGroup();
	const [isAddingPosition, setIsAddingPosition] = useState(false);
	const hasOnePosition = group.positions.length === 1;
	if (hasOnePosition && tasks.length === 1) {
		return null;
	}

	const mappedTasks = tasks.filter((task) => task.positionId);
	const skippedCount = tasks.length - mappedTasks.length;
	const isTruncated = tasks.length > MAX_INLINE_TASK_COUNT;
	const canAddPosition =
		hasPermission('manage_group') && activePositions.length < MAX_ACTIVE_POSITION_COUNT;
	const options = [
		...group.positions.map((position) => ({
			value: position.id,
			label: hasOnePosition ? 'Import' : position.name,
			description: position.isRetired ? 'Retired' : undefined,
		})),
		{ value: null, label: 'Skip' },
	];

	const renderTask = ({ taskIndex, name, rowCount, positionId }) => (
		<OptionPickerRow
			key={taskIndex}
			title={`${name ?? 'No task named'} (${rowCount})`}
			options={options}
			value={positionId}
			onChange={(value) => onChoose({ taskIndex, positionId: value })}
		/>
	);

	return (
		<Section
			title="Tasks in the file"
			hint={mappedTasks.length === 0 && 'Choose the tasks that are call.'}
		>
			<RowGroup>
				{(isTruncated ? mappedTasks : tasks).map(renderTask)}
				{isTruncated && (
					<ListSheetRow
						title={`All ${tasks.length} tasks`}
						subtitle={`${skippedCount} skipped`}
						items={tasks}
						keyExtractor={(task) => String(task.taskIndex)}
						renderRow={renderTask}
					/>
				)}
				{canAddPosition && skippedCount > 0 && (
					<Button
						label="Add a position"
						icon={Plus}
						variant="link"
						requiresNetwork
						onPress={() => setIsAddingPosition(true)}
					/>
				)}
			</RowGroup>
			{isAddingPosition && <PositionSheet onClose={() => setIsAddingPosition(false)} />}
		</Section>
	);
}
