import { useState } from 'react';

import { ListRow } from './list-row';
import { Text } from './text';

/** A row that shows `valueLabel` and opens `renderSheet(closeSheet)` when tapped. */
export function PickerRow({ title, valueLabel, errorMessage, renderSheet }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				title={title}
				trailing={
					<Text numberOfLines={2} className="max-w-[55%] text-right text-tint">
						{valueLabel}
					</Text>
				}
				hasChevron
				onPress={() => setIsOpen(true)}
			>
				{Boolean(errorMessage) && (
					<Text role="alert" className="text-sm text-destructive">
						{errorMessage}
					</Text>
				)}
			</ListRow>
			{isOpen && renderSheet(() => setIsOpen(false))}
		</>
	);
}
