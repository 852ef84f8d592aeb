import { RowGroup } from '@/components/ui/card';
import { openGroup } from '@/hooks/groups';
import { useUnansweredRounds } from '@/hooks/requestRounds';
import { buildRoundHref } from '@/lib/requestRounds';
import { joinParts } from '@/lib/text';

import RequestRoundRow from './RequestRoundRow';

/** The rounds that wait for the user's answer, if any. Needs no current group. */
export default function RequestRoundCards() {
	const rounds = useUnansweredRounds().data ?? [];
	if (rounds.length === 0) {
		return null;
	}
	return (
		<RowGroup className="border border-tint">
			{rounds.map((round) => (
				<RequestRoundRow
					key={round.id}
					round={round}
					detail={joinParts(round.groupName, round.site)}
					onPress={() => openGroup(round.groupId, buildRoundHref(round))}
				/>
			))}
		</RowGroup>
	);
}
