import { useState } from 'react';

import LinkSharing from '@/components/public-share/LinkSharing';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';

import BoardEntryList from './BoardEntryList';
import BoardMenu from './BoardMenu';

export default function BoardSheet({ board, query, onClose }) {
	const [action, setAction] = useState(null);
	return (
		<Sheet
			title={board.name}
			action={<BoardMenu board={board} onSelect={setAction} />}
			query={query}
			isFullHeight
			onClose={onClose}
		>
			<ScrollContent className="gap-3">
				<LinkSharing url={board.url} caption={board.name} />
				<BoardEntryList board={board} />
			</ScrollContent>
			{action && <action.Dialog board={board} onClose={() => setAction(null)} />}
		</Sheet>
	);
}
