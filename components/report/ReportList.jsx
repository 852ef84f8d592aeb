import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState } from 'react';

import { Callout } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDraftWarning } from '@/lib/report';

import MemberReportSheet from './MemberReportSheet';
import ReportRow from './ReportRow';
import ReportTotals from './ReportTotals';

const DIMENSIONS = [
	{ value: 'members', label: 'By member' },
	{ value: 'months', label: 'By month' },
	{ value: 'positions', label: 'By position' },
];

export default function ReportList({ report, dimension, onDimensionChange, onRefresh }) {
	const { group } = useCurrentGroup();
	const [memberId, setMemberId] = useState(null);
	const options = DIMENSIONS.filter(({ value }) => value !== 'positions' || group.positions[1]);
	const hasCalls = report.members.length > 0;

	const header = (
		<>
			<ReportTotals report={report} />
			{report.draftMonths.length > 0 && <Callout message={formatDraftWarning(report)} />}
			<SegmentedControl
				label="Rows"
				options={options}
				value={dimension}
				onChange={onDimensionChange}
			/>
		</>
	);
	const footer = (
		<Text variant="caption">
			Includes calls that are still ahead. A cover counts by its hours, and a holiday goes to
			whoever works most of it.
		</Text>
	);

	return (
		<>
			<CardList
				header={hasCalls && header}
				sections={[{ data: report[dimension] }]}
				renderRow={(row) => (
					<ReportRow
						report={report}
						dimension={dimension}
						row={row}
						onPress={dimension === 'members' ? () => setMemberId(row.key) : undefined}
					/>
				)}
				footer={hasCalls ? footer : null}
				empty={
					<EmptyState
						icon={ClipboardList}
						title="No calls on these dates"
						message="Choose dates that have been scheduled."
					/>
				}
				onRefresh={onRefresh}
			/>
			{memberId && (
				<MemberReportSheet
					memberId={memberId}
					range={{ startDate: report.startDate, endDate: report.endDate }}
					onClose={() => setMemberId(null)}
				/>
			)}
		</>
	);
}
