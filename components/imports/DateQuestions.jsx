import { RowGroup } from '@/components/ui/card';
import { MonthPicker } from '@/components/ui/month-picker';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { MIN_YEAR } from '@/components/ui/year-stepper';
import { formatDate, formatMonth, getMonthOfDate, getPhoneDate } from '@/lib/dates';
import { correctSheet, findCorrection } from '@/lib/importReading';

const FUTURE_YEAR_COUNT = 2;

export const formatDateExample = ({ dateOrder }) =>
	`3/4 is read as ${dateOrder === 'day_first' ? 'April 3' : 'March 4'}.`;

function listYearOptions() {
	const lastYear = Number(formatDate(getPhoneDate(), 'yyyy')) + FUTURE_YEAR_COUNT;
	return Array.from({ length: lastYear - MIN_YEAR + 1 }, (_, index) => ({
		value: lastYear - index,
		label: String(lastYear - index),
	}));
}

function MonthRow({ title, month, onChange }) {
	const renderSheet = (closeSheet) => (
		<Sheet title={title} onClose={closeSheet}>
			<ScrollContent>
				<MonthPicker
					value={month ?? getMonthOfDate(getPhoneDate())}
					onChange={(value) => {
						onChange(value);
						closeSheet();
					}}
				/>
			</ScrollContent>
		</Sheet>
	);
	const valueLabel = month ? formatMonth(month) : 'Choose';
	return <PickerRow title={title} valueLabel={valueLabel} renderSheet={renderSheet} />;
}

/** Asks for whatever the file's dates leave out: the year, the month, or which number is the day. */
export default function DateQuestions({ reading, onCorrect }) {
	const { options, needsYear, isDateOrderAmbiguous } = reading;
	const untitledSheets = reading.sheets.filter((sheet) => sheet.needsMonth);
	if (!needsYear && !isDateOrderAmbiguous && untitledSheets.length === 0) {
		return null;
	}
	return (
		<RowGroup>
			{needsYear && (
				<OptionPickerRow
					title="Year of the first date"
					options={listYearOptions()}
					value={reading.year}
					onChange={(year) => onCorrect({ ...options, year })}
				/>
			)}
			{untitledSheets.map(({ sheetIndex, name }) => (
				<MonthRow
					key={sheetIndex}
					title={name ? `Month of “${name}”` : 'Month'}
					month={findCorrection(options, sheetIndex).month}
					onChange={(month) => onCorrect(correctSheet(options, sheetIndex, { month }))}
				/>
			))}
			{isDateOrderAmbiguous && (
				<SwitchRow
					title="Day comes first"
					subtitle={`These dates fit both ways. ${formatDateExample(reading)}`}
					value={reading.dateOrder === 'day_first'}
					onChange={(value) =>
						onCorrect({ ...options, dateOrder: value ? 'day_first' : 'month_first' })
					}
				/>
			)}
		</RowGroup>
	);
}
