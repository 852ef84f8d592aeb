import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';

import ListSheetRow from './ListSheetRow';
import NameRow from './NameRow';

const MAX_INLINE_NAME_COUNT = 25;

export default function NameSection({ title, names, preview, onChoose }) {
	if (names.length === 0) {
		return null;
	}

	const renderName = (name) => (
		<NameRow key={name.nameIndex} name={name} preview={preview} onChoose={onChoose} />
	);

	return (
		<Section title={title}>
			<RowGroup>
				{names.slice(0, MAX_INLINE_NAME_COUNT).map(renderName)}
				{names.length > MAX_INLINE_NAME_COUNT && (
					<ListSheetRow
						title={`All ${names.length} names`}
						items={names}
						keyExtractor={(name) => String(name.nameIndex)}
						renderRow={renderName}
					/>
				)}
			</RowGroup>
		</Section>
	);
}
