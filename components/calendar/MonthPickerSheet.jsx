import { MonthPicker } from '@/components/ui/month-picker';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { showCalendarDate } from '@/hooks/calendarPeriod';

export default function MonthPickerSheet({ visibleMonth, onClose }) {
	function showMonth(month) {
		onClose();
		showCalendarDate(`${month}-01`);
	}

	return (
		<Sheet title="Go to month" onClose={onClose}>
			<ScrollContent className="pt-0">
				<MonthPicker value={visibleMonth} onChange={showMonth} />
			</ScrollContent>
		</Sheet>
	);
}
