import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/classNames';
import { formatTimeOfDay } from '@/lib/dates';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((value) => ({ value, label: `:${value}` }));

function HourGrid({ value, onChange }) {
	return (
		<View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap gap-1.5">
			{HOURS.map((hour) => (
				<Pressable
					key={hour}
					role="radio"
					aria-checked={hour === value}
					className={mergeClassNames(
						'min-h-11 w-[22%] grow items-center justify-center rounded-xl active:opacity-60',
						hour === value ? 'bg-primary' : 'bg-card',
					)}
					onPress={() => onChange(hour)}
				>
					<Text className={['font-medium text-md', hour === value && 'text-white']}>
						{formatTimeOfDay(`${hour}:00`).replace(':00', '')}
					</Text>
				</Pressable>
			))}
		</View>
	);
}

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
						<HourGrid value={hour} onChange={(newHour) => onChange(`${newHour}:${minute}`)} />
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
