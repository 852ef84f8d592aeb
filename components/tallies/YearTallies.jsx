import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';

import { RowGroup } from '@/components/ui/card';
import { ChipPicker } from '@/components/ui/chip-picker';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatAmount, formatTallyYear, selectUnit } from '@/lib/tallies';
import { joinParts } from '@/lib/text';

import FairShareChart from './FairShareChart';
import MemberTallySheet from './MemberTallySheet';
import TallyTable from './TallyTable';

function NoCallsCard({ year }) {
	return (
		<RowGroup>
			<ListRow
				title={`No calls in ${year}`}
				subtitle="Days are counted here as soon as they are assigned in the Calendar."
				leading={<Icon as={Scale} color="tint" size={28} strokeWidth={1.6} />}
				className="py-3.5"
				hasChevron
				onPress={() => router.navigate('/')}
			/>
		</RowGroup>
	);
}

const formatPositionLabel = ({ name, isRetired } = { name: '…' }) =>
	isRetired ? `${name} (retired)` : name;

/** Returns the totals, if there are any, and then each tally. `threshold` describes its highlight. */
function listTables({ positions, totals }, positionsById) {
	const tables = positions.map(({ positionId, positionIds, toleratedExcess, rows }) => ({
		id: positionId,
		label: positionIds.map((id) => formatPositionLabel(positionsById[id])).join(' + '),
		threshold: `more than ${formatAmount(toleratedExcess, selectUnit(rows))} above fair share`,
		rows,
	}));
	const totalsTable = {
		id: 'totals',
		label: 'All positions',
		threshold: 'well above fair share in total',
		rows: totals,
	};
	return totals.length > 0 ? [totalsTable, ...tables] : tables;
}

/** Shows the table `tableId` of the loaded `query`, or its first table if it has no such one. */
export default function YearTallies({ query, tableId, onTableChange }) {
	const { year, holidays } = query.data;
	const { positionsById, getMember, hasPermission } = useCurrentGroup();
	const [openMemberId, setOpenMemberId] = useState(null);
	const tables = listTables(query.data, positionsById);
	const table = tables.find(({ id }) => id === tableId) ?? tables[0];
	const getSortName = (row) => getMember(row.memberId).sortName;
	const rows = [...table.rows].sort((first, second) =>
		getSortName(first).localeCompare(getSortName(second)),
	);
	const unit = selectUnit(rows);
	const openRow = rows.find((row) => row.memberId === openMemberId);
	const hasCalls = rows.some((row) => row.callCount > 0);
	const hasHighlight = rows.some((row) => row.isAboveFairShare);
	const yearLabel = formatTallyYear(query.data);

	return (
		<>
			<ScrollContent onRefresh={query.refetch} className="gap-1 pt-1">
				{yearLabel !== String(year) && (
					<Text variant="caption" className="-mt-1 mb-1">
						{yearLabel}
					</Text>
				)}
				{tables.length > 1 && (
					<ChipPicker
						label="Position"
						options={tables.map(({ id, label }) => ({ value: id, label }))}
						value={table.id}
						onChange={onTableChange}
					/>
				)}
				{hasCalls ? <FairShareChart rows={rows} unit={unit} /> : <NoCallsCard year={yearLabel} />}
				<TallyTable rows={rows} unit={unit} holidays={holidays} onMemberPress={setOpenMemberId} />
				{hasHighlight && (
					<Text variant="caption" className="mt-2">
						Highlighted: {table.threshold}.
					</Text>
				)}
				{holidays.length > 0 && (
					<Text variant="caption" className={!hasHighlight && 'mt-2'}>
						Each holiday shows how often and when it was last worked.
						{hasPermission('edit_schedule') && ' Tap a member to enter years from before Evencall.'}
					</Text>
				)}
			</ScrollContent>
			{openRow && (
				<MemberTallySheet
					row={openRow}
					unit={unit}
					threshold={table.threshold}
					holidays={holidays}
					subtitle={joinParts(yearLabel, tables.length > 1 && table.label)}
					query={query}
					onClose={() => setOpenMemberId(null)}
				/>
			)}
		</>
	);
}
