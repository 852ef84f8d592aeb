import { Fragment, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { roundAmount } from '@/lib/tallies';

import ColumnScroller from './ColumnScroller';
import { NameCell, NameHeader, ValueCells, ValueHeaders } from './TallyCells';

// A virtualized list cannot pin a column, so a large group is rendered in pages.
const PAGE_ROW_COUNT = 50;
// The header cannot stick to the top either, so it repeats about once a screen.
const HEADER_INTERVAL_ROW_COUNT = 10;
const HOLIDAY_COLUMN_WIDTH = 96;

const defineAmountColumn = (key, label, width, hasArrow = false) => ({
	key,
	label,
	width,
	formatValue: (row) => `${roundAmount(row[key])}${hasArrow && row.isAboveFairShare ? ' ↑' : ''}`,
});

function buildAmountColumns(rows, unit) {
	const hasFractions = rows.some(({ callCount }) => !Number.isInteger(callCount));
	const callWidth = hasFractions ? 72 : 54;
	return [
		...(unit === 'point' ? [defineAmountColumn('points', 'Points', 72, true)] : []),
		defineAmountColumn('callCount', 'Calls', callWidth, unit === 'call'),
		defineAmountColumn('weekendCount', 'Weekend', 72),
		defineAmountColumn('outDayCount', 'Out', 42),
	];
}

const formatHolidayTally = ({ count, lastYear }) => (lastYear ? `${count}× · ${lastYear}` : '–');

function buildColumns(amountColumns, holidays, fontScale) {
	const holidayColumns = holidays.map(({ key, label }) => ({
		key,
		label,
		width: HOLIDAY_COLUMN_WIDTH,
		formatValue: (row) => formatHolidayTally(row.holidays[key]),
	}));
	const widthScale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
	return [...amountColumns, ...holidayColumns].map((column) => ({
		...column,
		width: column.width * widthScale,
	}));
}

const hasHeader = (rowIndex) => rowIndex % HEADER_INTERVAL_ROW_COUNT === 0;

export default function TallyTable({ rows, unit, holidays, onMemberPress }) {
	const { getMember } = useCurrentGroup();
	const columns = buildColumns(
		buildAmountColumns(rows, unit),
		holidays,
		useWindowDimensions().fontScale,
	);
	const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
	const visibleRows = rows.slice(0, rowLimit);

	return (
		<View>
			<View className="-mr-4 flex-row">
				<View className="w-32 pt-3">
					{visibleRows.map((row, index) => (
						<Fragment key={row.memberId}>
							{hasHeader(index) && <NameHeader />}
							<NameCell
								row={row}
								member={getMember(row.memberId)}
								unit={unit}
								onPress={() => onMemberPress(row.memberId)}
							/>
						</Fragment>
					))}
				</View>
				<ColumnScroller>
					<View aria-hidden className="pr-4">
						{visibleRows.map((row, index) => (
							<Fragment key={row.memberId}>
								{hasHeader(index) && <ValueHeaders columns={columns} />}
								<ValueCells
									row={row}
									columns={columns}
									onPress={() => onMemberPress(row.memberId)}
								/>
							</Fragment>
						))}
					</View>
				</ColumnScroller>
			</View>
			{rows.length > rowLimit && (
				<Button
					label="Show more members"
					variant="link"
					onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
				/>
			)}
		</View>
	);
}
