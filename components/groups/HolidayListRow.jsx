import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useGroupOptions } from '@/hooks/groups';

import GroupOptionsRow from './GroupOptionsRow';
import HolidayChecklist from './HolidayChecklist';

/** An undefined `value` stands for the server's default holidays. */
export default function HolidayListRow({ value, onChange, errorMessage }) {
	const options = useGroupOptions().data;
	const holidays = value ?? options?.defaultHolidays;
	const valueLabel = holidays ? `${holidays.length} selected` : 'U.S. major holidays';

	function renderSheet(closeSheet) {
		const catalog = [...options.defaultHolidays, ...options.optionalHolidays];
		return (
			<Sheet
				title="Holidays"
				subtitle={valueLabel}
				isFullHeight
				footer={<Button label="Done" onPress={closeSheet} />}
				onClose={closeSheet}
			>
				<ScrollContent>
					<HolidayChecklist catalog={catalog} value={holidays} onChange={onChange} />
				</ScrollContent>
			</Sheet>
		);
	}

	return (
		<GroupOptionsRow
			title="Holidays"
			valueLabel={valueLabel}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
