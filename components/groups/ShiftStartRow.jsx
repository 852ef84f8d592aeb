import { Button } from '@/components/ui/button';
import { OptionGrid } from '@/components/ui/option-grid';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { formatTimeOfDay } from '@/lib/dates';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const HOUR_OPTIONS = HOURS.map((value) => ({
	value,
	label: formatTimeOfDay(`${value}:00`).replace(':00', ''),
}));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

/** `value` is HH:mm. */
export default function ShiftStartRow({ value, onChange }) {
	const [hour, minute] = value.split(':');
	const timeLabel = formatTimeOfDay(value);

	function renderSheet(closeSheet) {
		return (
			<Sheet
				title="Shift start"
				subtitle={`${timeLabel} to ${timeLabel} the next day`}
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

	return <PickerRow title="Shift start" valueLabel={timeLabel} renderSheet={renderSheet} />;
}
