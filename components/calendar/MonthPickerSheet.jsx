import { useState } from 'react';

import { OptionGrid } from '@/components/ui/option-grid';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { YearStepper } from '@/components/ui/year-stepper';
import { showCalendarDate } from '@/hooks/calendarPeriod';
import { addMonthsToMonth, formatDate } from '@/lib/dates';

const listMonthOptions = (year) =>
	Array.from({ length: 12 }, (_, index) => addMonthsToMonth(`${year}-01`, index)).map((month) => ({
		value: month,
		label: formatDate(month, 'MMM'),
	}));

export default function MonthPickerSheet({ visibleMonth, onClose }) {
	const [year, setYear] = useState(Number(formatDate(visibleMonth, 'yyyy')));

	function showMonth(month) {
		onClose();
		showCalendarDate(`${month}-01`);
	}

	return (
		<Sheet title="Go to month" onClose={onClose}>
			<ScrollContent className="gap-2 pt-0">
				<YearStepper value={year} onChange={setYear} />
				<OptionGrid
					label="Month"
					options={listMonthOptions(year)}
					value={visibleMonth}
					onChange={showMonth}
				/>
			</ScrollContent>
		</Sheet>
	);
}
