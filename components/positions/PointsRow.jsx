import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { StepperRow } from '@/components/ui/stepper-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { DAY_TYPES, HOLIDAY, WEEKDAYS, getDayName } from '@/lib/dayTypes';
import { DEFAULT_POINTS, formatPointRange } from '@/lib/patterns';
import { MAX_POINTS, POINT_STEP } from '@/schemas/position';

const INITIAL_HOLIDAY_POINTS = 2;

/** `value` has the points of each day that is not worth the default. */
export default function PointsRow({ value, onChange }) {
	function setPoints(changedDay, points) {
		const entries = DAY_TYPES.map((day) => [day, day === changedDay ? points : value[day]]);
		const isStored = ([day, amount]) =>
			amount !== undefined && (day === HOLIDAY || amount !== DEFAULT_POINTS);
		onChange(Object.fromEntries(entries.filter(isStored)));
	}

	const renderStepper = (day) => (
		<StepperRow
			key={day}
			title={getDayName(day)}
			value={value[day] ?? DEFAULT_POINTS}
			min={0}
			max={MAX_POINTS}
			step={POINT_STEP}
			onChange={(points) => setPoints(day, points)}
		/>
	);

	const renderSheet = (closeSheet) => (
		<Sheet
			title="Points"
			subtitle="Tallies and auto-fill even out points"
			isFullHeight
			footer={<Button label="Done" onPress={closeSheet} />}
			onClose={closeSheet}
		>
			<ScrollContent>
				<RowGroup>{WEEKDAYS.map(renderStepper)}</RowGroup>
				<Section hint="Otherwise a holiday is worth the same as its weekday.">
					<RowGroup>
						<SwitchRow
							title="Holidays have their own points"
							value={HOLIDAY in value}
							onChange={(isOn) => setPoints(HOLIDAY, isOn ? INITIAL_HOLIDAY_POINTS : undefined)}
						/>
						{HOLIDAY in value && renderStepper(HOLIDAY)}
					</RowGroup>
				</Section>
			</ScrollContent>
		</Sheet>
	);

	return (
		<PickerRow title="Points" valueLabel={formatPointRange(value)} renderSheet={renderSheet} />
	);
}
