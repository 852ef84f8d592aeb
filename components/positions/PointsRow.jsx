import { useState } from 'react';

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
const WORKDAYS = WEEKDAYS.slice(0, 5);
const WEEKEND_DAYS = WEEKDAYS.slice(5);

function PointsSheet({ value, onChange, onClose }) {
	const getPoints = (day) => value[day] ?? DEFAULT_POINTS;
	const [listsWorkdays, setListsWorkdays] = useState(new Set(WORKDAYS.map(getPoints)).size > 1);

	function setPoints(days, points) {
		const entries = DAY_TYPES.map((day) => [day, days.includes(day) ? points : value[day]]);
		const isStored = ([day, amount]) =>
			amount !== undefined && (day === HOLIDAY || amount !== DEFAULT_POINTS);
		onChange(Object.fromEntries(entries.filter(isStored)));
	}

	const renderStepper = (title, days) => (
		<StepperRow
			key={title}
			title={title}
			value={getPoints(days[0])}
			min={0}
			max={MAX_POINTS}
			step={POINT_STEP}
			onChange={(points) => setPoints(days, points)}
		/>
	);
	const renderDayStepper = (day) => renderStepper(getDayName(day), [day]);

	return (
		<Sheet
			title="Points"
			subtitle="Tallies and auto-fill even out points"
			isFullHeight
			footer={<Button label="Done" onPress={onClose} />}
			onClose={onClose}
		>
			<ScrollContent>
				<RowGroup>
					{listsWorkdays ? WORKDAYS.map(renderDayStepper) : renderStepper('Weekdays', WORKDAYS)}
					{WEEKEND_DAYS.map(renderDayStepper)}
					{!listsWorkdays && (
						<Button
							label="Set each weekday"
							variant="link"
							onPress={() => setListsWorkdays(true)}
						/>
					)}
				</RowGroup>
				<Section hint="Otherwise a holiday is worth the same as its weekday.">
					<RowGroup>
						<SwitchRow
							title="Holidays have their own points"
							value={HOLIDAY in value}
							onChange={(isOn) => setPoints([HOLIDAY], isOn ? INITIAL_HOLIDAY_POINTS : undefined)}
						/>
						{HOLIDAY in value && renderDayStepper(HOLIDAY)}
					</RowGroup>
				</Section>
			</ScrollContent>
		</Sheet>
	);
}

/** `value` has the points of each day that is not worth the default. */
export default function PointsRow({ value, onChange }) {
	return (
		<PickerRow
			title="Points"
			valueLabel={formatPointRange(value)}
			renderSheet={(closeSheet) => (
				<PointsSheet value={value} onChange={onChange} onClose={closeSheet} />
			)}
		/>
	);
}
