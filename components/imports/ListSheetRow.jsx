import { useState } from 'react';

import { Callout } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';

/** A row that opens `items` in a sheet. `totalCount` exceeds their number in a truncated list. */
export default function ListSheetRow({ items, totalCount, keyExtractor, renderRow, ...rowProps }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow hasChevron onPress={() => setIsOpen(true)} {...rowProps} />
			{isOpen && (
				<Sheet title={rowProps.title} isFullHeight onClose={() => setIsOpen(false)}>
					<CardList
						header={
							totalCount > items.length && (
								<Callout message={`These are the first ${items.length}.`} />
							)
						}
						sections={[{ data: items }]}
						keyExtractor={keyExtractor}
						renderRow={renderRow}
					/>
				</Sheet>
			)}
		</>
	);
}
