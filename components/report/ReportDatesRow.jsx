import { useState } from 'react';

import DateRangeFields from '@/components/exports/DateRangeFields';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { formatReportRange } from '@/lib/report';

function DatesSheet({ initialRange, onChange, onClose }) {
	const [range, setRange] = useState(initialRange);

	function applyRange() {
		onChange(range);
		onClose();
	}

	return (
		<Sheet
			title="Dates"
			footer={<Button label="Show report" onPress={applyRange} />}
			onClose={onClose}
		>
			<ScrollContent className="gap-2 pb-0">
				<DateRangeFields value={range} onChange={setRange} />
			</ScrollContent>
		</Sheet>
	);
}

export default function ReportDatesRow({ range, onChange }) {
	return (
		<RowGroup>
			<PickerRow
				title="Dates"
				valueLabel={formatReportRange(range)}
				renderSheet={(closeSheet) => (
					<DatesSheet initialRange={range} onChange={onChange} onClose={closeSheet} />
				)}
			/>
		</RowGroup>
	);
}
