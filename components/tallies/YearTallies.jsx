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

/** Shows the table of `positionId` in the loaded `query`, or its first table if it has no such one. */
export default function YearTallies({ query, positionId, onPositionChange }) {
	const { year, holidays, positions } = query.data;
	const { positionsById, hasPermission } = useCurrentGroup();
	const [openMemberId, setOpenMemberId] = useState(null);
	const table = positions.find((item) => item.positionId === positionId) ?? positions[0];
	const openRow = table.rows.find((row) => row.memberId === openMemberId);
	const hasCalls = table.rows.some((row) => row.callCount > 0);
	const hasSeveralPositions = positions.length > 1;
	const getLabel = (item) => formatPositionLabel(positionsById[item.positionId]);

	return (
		<>
			<ScrollContent onRefresh={query.refetch} className="gap-1 pt-1">
				{hasSeveralPositions && (
					<ChipPicker
						label="Position"
						options={positions.map((item) => ({ value: item.positionId, label: getLabel(item) }))}
						value={table.positionId}
						onChange={onPositionChange}
					/>
				)}
				{hasCalls ? <FairShareChart rows={table.rows} /> : <NoCallsCard year={year} />}
				<TallyTable rows={table.rows} holidays={holidays} onMemberPress={setOpenMemberId} />
				{hasCalls && (
					<Text variant="caption" className="mt-2">
						Highlighted: more than 1 call above fair share.
					</Text>
				)}
				{holidays.length > 0 && (
					<Text variant="caption" className={!hasCalls && 'mt-2'}>
						Holidays show the times worked and the last year.
						{hasPermission('edit_schedule') && ' Tap a member to enter years from before Evencall.'}
					</Text>
				)}
			</ScrollContent>
			{openRow && (
				<MemberTallySheet
					row={openRow}
					holidays={holidays}
					subtitle={joinParts(year, hasSeveralPositions && getLabel(table))}
					query={query}
					onClose={() => setOpenMemberId(null)}
				/>
			)}
		</>
	);
}
