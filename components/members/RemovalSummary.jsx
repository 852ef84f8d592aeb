import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { formatCount, joinParts } from '@/lib/text';
import { formatDateList } from '@/lib/timeOff';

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
						formatDateList(openedDates),
						hasCallInCompleteMonth && 'Includes a final month',
					)}
				/>
			</RowGroup>
		</>
	);
}
