import { RowGroup } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatCount } from '@/lib/text';

const countPastDays = (months) => months.flatMap((month) => month.pastOpenDates).length;

/** By default the server fills past days month by month, so `months` can have both outcomes. */
export default function PastDaysSwitch({ months, ...switchProps }) {
	const filledCount = countPastDays(months.filter((month) => month.fillsPastDays));
	const skippedCount = countPastDays(months) - filledCount;
	const outcomes = [
		filledCount > 0 && `${formatCount(filledCount, 'past day')} will count as worked`,
		skippedCount > 0 && `${formatCount(skippedCount, 'past day')} will stay open`,
	].filter(Boolean);
	return (
		outcomes.length > 0 && (
			<RowGroup>
				<SwitchRow
					title="Fill past days"
					subtitle={outcomes.join('; ')}
					value={filledCount > 0}
					{...switchProps}
				/>
			</RowGroup>
		)
	);
}
