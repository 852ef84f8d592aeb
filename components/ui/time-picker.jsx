import { formatTimeOfDay } from '@/lib/dates';

import { Button } from './button';
import { OptionGrid } from './option-grid';
import { PickerRow } from './picker-row';
import { ScrollContent } from './scroll-content';
import { Section } from './section';
import { SegmentedControl } from './segmented-control';
import { Sheet } from './sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const HOUR_OPTIONS = HOURS.map((value) => ({
	value,
	label: formatTimeOfDay(`${value}:00`).replace(':00', ''),
}));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

/** `value` is HH:mm. */
export function TimePickerRow({ title, errorMessage, value, onChange }) {
	const [hour, minute] = value.split(':');
	const timeLabel = formatTimeOfDay(value);

	function renderSheet(closeSheet) {
		return (
			<Sheet
				title={title}
				subtitle={timeLabel}
				footer={<Button label="Done" onPress={closeSheet} />}
				onClose={closeSheet}
			>
				<ScrollContent className="pb-2">
					<Section title="Hour">
						<OptionGrid
							label="Hour"
							options={HOUR_OPTIONS}
							value={hour}
							onChange={(newHour) => onChange(`${newHour}:${minute}`)}
						/>
					</Section>
					<Section title="Minutes">
						<SegmentedControl
							label="Minutes"
							options={MINUTE_OPTIONS}
							value={minute}
							onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
						/>
					</Section>
				</ScrollContent>
			</Sheet>
		);
	}

	return (
		<PickerRow
			title={title}
			valueLabel={timeLabel}
			errorMessage={errorMessage}
			renderSheet={renderSheet}
		/>
	);
}
