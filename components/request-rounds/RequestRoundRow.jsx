import Megaphone from 'lucide-react-native/icons/megaphone';

import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { formatAnswerCount, formatDeadline, formatRoundMonths } from '@/lib/requestRounds';
import { joinParts } from '@/lib/text';

function formatProgress({ answers, viewerStatus }) {
	return answers ? formatAnswerCount(answers) : viewerStatus === 'answered' && 'You’re done';
}

export default function RequestRoundRow({ round, detail = formatProgress(round), onPress }) {
	return (
		<ListRow
			title={`${formatRoundMonths(round)} requests`}
			subtitle={joinParts(formatDeadline(round), detail)}
			leading={<IconCircle icon={Megaphone} color={round.isOverdue ? 'warning' : 'tint'} />}
			hasChevron
			onPress={onPress}
		/>
	);
}
