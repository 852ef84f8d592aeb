import { Fragment, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { shortenNames } from '@/lib/tallies';

import { NameCell, NameHeader, ValueCells, ValueHeaders } from './TallyCells';

// A virtualized list cannot pin a column, so a large group is rendered in pages.
const PAGE_ROW_COUNT = 50;
// The header cannot stick to the top either, so it repeats about once a screen.
const HEADER_INTERVAL_ROW_COUNT = 10;
const HOLIDAY_COLUMN_WIDTH = 96;

const COUNT_COLUMNS = [
	{
		key: 'callCount',
		label: 'Calls',
		width: 54,
		formatValue: (row) => (row.isAboveFairShare ? `${row.callCount} ↑` : row.callCount),
	},
	{ key: 'weekendCount', label: 'Weekend', width: 72, formatValue: (row) => row.weekendCount },
	{ key: 'outDayCount', label: 'Out', width: 42, formatValue: (row) => row.outDayCount },
];

const formatHolidayTally = ({ count, lastYear }) => (lastYear ? `${count}× · ${lastYear}` : '–');

function buildColumns(holidays, fontScale) {
	const holidayColumns = holidays.map(({ key, label }) => ({
		key,
		label,
		width: HOLIDAY_COLUMN_WIDTH,
		formatValue: (row) => formatHolidayTally(row.holidays[key]),
	}));
	const widthScale = Math.min(Math.max(fontScale, 1), COMPACT_FONT_SCALE);
	return [...COUNT_COLUMNS, ...holidayColumns].map((column) => ({
		...column,
		width: column.width * widthScale,
	}));
}

const hasHeader = (rowIndex) => rowIndex % HEADER_INTERVAL_ROW_COUNT === 0;

/** Returns `rows` with their `shortName`, sorted by it. */
function buildNamedRows(rows, getMember) {
	const shortNames = shortenNames(rows.map((row) => getMember(row.memberId).displayName));
	return rows
		.map((row, index) => ({ ...row, shortName: shortNames[index] }))
		.sort((first, second) => first.shortName.localeCompare(second.shortName));
}

export default function TallyTable({ rows, holidays, onMemberPress }) {
	const { getMember } = useCurrentGroup();
	const columns = buildColumns(holidays, useWindowDimensions().fontScale);
	const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
	const visibleRows = buildNamedRows(rows, getMember).slice(0, rowLimit);

	return (
		<View>
			<View className="-mr-4 flex-row">
				<View className="w-32">
					{visibleRows.map((row, index) => (
						<Fragment key={row.memberId}>
							{hasHeader(index) && <NameHeader />}
							<NameCell
								row={row}
								member={getMember(row.memberId)}
								shortName={row.shortName}
								onPress={() => onMemberPress(row.memberId)}
							/>
						</Fragment>
					))}
				</View>
				<ScrollView horizontal tabIndex={0}>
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
				</ScrollView>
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
