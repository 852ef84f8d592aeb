import { useState } from 'react';

import { MonthPicker } from '@/components/ui/month-picker';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { useToday } from '@/hooks/onCall';
import { formatMonth, getMonthOfDate } from '@/lib/dates';

import ShareScheduleButton from './ShareScheduleButton';

export default function MonthPdfSheet({ onClose }) {
	const today = useToday();
	const [selectedMonth, setSelectedMonth] = useState(null);
	const month = selectedMonth ?? getMonthOfDate(today);
	return (
		<Sheet
			title="Month on one page"
			footer={
				<ShareScheduleButton
					label={`Print or share ${formatMonth(month)}`}
					extension="pdf"
					params={{ month }}
					periodLabel={month}
				/>
			}
			onClose={onClose}
		>
			<ScrollContent className="pb-2 pt-0">
				<Section hint="Prints in color or black and white. A month that isn’t final is marked as a draft.">
					<MonthPicker value={month} onChange={setSelectedMonth} />
				</Section>
			</ScrollContent>
		</Sheet>
	);
}
