import { useState } from 'react';

import { InlineWarning } from '@/components/ui/callout';
import { ListRow } from '@/components/ui/list-row';
import { OptionPickerSheet } from '@/components/ui/option-picker';

/** Picks one of the `members` whom the file names for the same position and date. */
export default function DuplicateRow({ title, members, chosenMemberId, onChoose }) {
	const [isOpen, setIsOpen] = useState(false);
	const options = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
	const chosenName = members.find(({ id }) => id === chosenMemberId)?.displayName;
	return (
		<>
			<ListRow title={title} subtitle={chosenName} hasChevron onPress={() => setIsOpen(true)}>
				{!chosenName && <InlineWarning message={options.map(({ label }) => label).join(' or ')} />}
			</ListRow>
			{isOpen && (
				<OptionPickerSheet
					title={title}
					options={[...options, { value: null, label: 'Leave out' }]}
					value={chosenMemberId}
					onChange={onChoose}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
