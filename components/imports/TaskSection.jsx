import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { isTaskImported } from '@/lib/imports';

import ListSheetRow from './ListSheetRow';
import TaskRow from './TaskRow';

const MAX_INLINE_TASK_COUNT = 8;

export default function TaskSection({ preview, onChoose }) {
	const { tasks } = preview;
	const importedTasks = tasks.filter(isTaskImported);
	const isTruncated = tasks.length > MAX_INLINE_TASK_COUNT;
	const renderTask = (task) => (
		<TaskRow key={task.taskIndex} task={task} preview={preview} onChoose={onChoose} />
	);
	return (
		<Section
			title={tasks.length === 1 ? 'Import as' : 'Tasks in the file'}
			hint={importedTasks.length === 0 && 'Choose what is call and what is Time Out.'}
		>
			<RowGroup>
				{(isTruncated ? importedTasks : tasks).map(renderTask)}
				{isTruncated && (
					<ListSheetRow
						title={`All ${tasks.length} tasks`}
						subtitle={`${tasks.length - importedTasks.length} skipped`}
						items={tasks}
						keyExtractor={(task) => String(task.taskIndex)}
						renderRow={renderTask}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
