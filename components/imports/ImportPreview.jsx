import { listUndecidedNames, mergeChoices, mergeTaskChoice } from '@/lib/imports';

import ChangeSummary from './ChangeSummary';
import NameSection from './NameSection';
import ScheduleChecks from './ScheduleChecks';
import TaskSection from './TaskSection';
import UnknownNameActions from './UnknownNameActions';

/** `onChange` receives the new `choices`. */
export default function ImportPreview({ preview, choices, onChange }) {
	const undecidedNames = listUndecidedNames(preview);
	const decidedNames = preview.names.filter((name) => name.action);
	const chooseTask = (choice, newPosition) =>
		onChange(mergeTaskChoice(choices, choice, newPosition));
	const chooseNames = (newChoices) => onChange(mergeChoices(choices, 'names', newChoices));
	const nameProps = { preview, onChoose: (choice) => chooseNames([choice]) };
	return (
		<>
			<TaskSection preview={preview} onChoose={chooseTask} />
			<UnknownNameActions
				names={undecidedNames.filter((name) => name.isUnknown)}
				onChoose={chooseNames}
			/>
			<NameSection title="Who is this?" names={undecidedNames} {...nameProps} />
			{undecidedNames.length === 0 && (
				<>
					<ChangeSummary preview={preview} choices={choices} onChange={onChange} />
					<ScheduleChecks preview={preview} />
				</>
			)}
			<NameSection title="Names in the file" names={decidedNames} {...nameProps} />
		</>
	);
}
