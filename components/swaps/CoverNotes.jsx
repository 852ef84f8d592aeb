import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listCoverNotes } from '@/lib/swaps';

/** Says which covers remain when `calls` are reassigned. Null entries are left out. */
export default function CoverNotes({ calls }) {
	const currentGroup = useCurrentGroup();
	const notes = calls.filter(Boolean).flatMap((call) => listCoverNotes(call, currentGroup));
	return notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>;
}
