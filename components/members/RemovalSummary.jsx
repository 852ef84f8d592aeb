import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatDate } from '@/lib/dates';
import { formatCount, formatList } from '@/lib/text';

const MAX_LISTED_DATE_COUNT = 3;

function formatDates(dates) {
	const labels = dates.slice(0, MAX_LISTED_DATE_COUNT).map((date) => formatDate(date, 'MMM d'));
	const remainingCount = dates.length - labels.length;
	return formatList(remainingCount > 0 ? [...labels, `${remainingCount} more`] : labels);
}

/** What ending a membership does to the member's upcoming calls. */
export default function RemovalSummary({ impact: { openedDates, coverDates, isOnCallNow } }) {
	if (openedDates.length + coverDates.length === 0) {
		return <Callout message="No upcoming calls are affected." />;
	}
	return (
		<>
			{isOnCallNow && <Callout variant="warning" message="This includes the call in progress." />}
			<RowGroup>
				{coverDates.length > 0 && (
					<ListRow
						title={`${formatCount(coverDates.length, 'day')} will need cover`}
						subtitle={formatDates(coverDates)}
					/>
				)}
				{openedDates.length > 0 && (
					<ListRow
						title={`${formatCount(openedDates.length, 'draft day')} will be open`}
						subtitle={formatDates(openedDates)}
					/>
				)}
			</RowGroup>
		</>
	);
}
