import { useState } from 'react';

import { CardList } from '@/components/ui/card-list';
import { listUndecidedNames, mergeChoices } from '@/lib/imports';

import ChangeSummary from './ChangeSummary';
import NameRow from './NameRow';
import NameSheet from './NameSheet';
import TaskSection from './TaskSection';
import UnknownNameActions from './UnknownNameActions';

/** `onChange` receives the new `choices`. */
export default function ImportPreviewList({ preview, choices, header, onChange }) {
	const [editedName, setEditedName] = useState(null);
	const undecidedNames = listUndecidedNames(preview);
	const addChoices = (kind, newChoices) => onChange(mergeChoices(choices, kind, newChoices));
	const sections = [
		{ key: 'undecided', title: 'Who is this?', data: undecidedNames },
		{
			key: 'decided',
			title: 'Names in the file',
			data: preview.names.filter((name) => name.action),
		},
	];
	return (
		<>
			<CardList
				header={
					<>
						{header}
						<TaskSection
							tasks={preview.tasks}
							onChoose={(choice) => addChoices('tasks', [choice])}
						/>
						{undecidedNames.length > 0 ? (
							<UnknownNameActions
								names={undecidedNames.filter((name) => name.isUnknown)}
								onChoose={(newChoices) => addChoices('names', newChoices)}
							/>
						) : (
							<ChangeSummary preview={preview} choices={choices} onChange={onChange} />
						)}
					</>
				}
				sections={sections}
				keyExtractor={(name) => String(name.nameIndex)}
				renderRow={(name) => (
					<NameRow name={name} preview={preview} onPress={() => setEditedName(name)} />
				)}
			/>
			{editedName && (
				<NameSheet
					name={editedName}
					preview={preview}
					onChoose={(choice) => addChoices('names', [choice])}
					onClose={() => setEditedName(null)}
				/>
			)}
		</>
	);
}
