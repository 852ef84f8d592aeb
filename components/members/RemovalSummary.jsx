import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/lib/dates';
import { formatCount, formatList, joinParts } from '@/lib/text';

const MAX_LISTED_DATE_COUNT = 3;

function formatDates(dates) {
	const labels = dates.slice(0, MAX_LISTED_DATE_COUNT).map((date) => formatDate(date, 'MMM d'));
	const remainingCount = dates.length - labels.length;
	return formatList(remainingCount > 0 ? [...labels, `${remainingCount} more`] : labels);
}

/** What ending a membership does to the member's upcoming calls. */
export default function RemovalSummary({
	impact: { openedDates, isOnCallNow, hasCallInCompleteMonth },
}) {
	if (openedDates.length === 0) {
		return <Callout message="No upcoming calls are affected." />;
	}
	return (
		<>
			{isOnCallNow && (
				<Callout variant="warning" message="The rest of the call in progress will be open." />
			)}
			<RowGroup>
				<ListRow
					title={`${formatCount(openedDates.length, 'day')} will be open`}
					subtitle={joinParts(
						formatDates(openedDates),
						hasCallInCompleteMonth && 'Includes a final month',
					)}
				/>
			</RowGroup>
		</>
	);
}
