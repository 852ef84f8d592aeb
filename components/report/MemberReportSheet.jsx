import { CardList } from '@/components/ui/card-list';
import { QueryView } from '@/components/ui/query-view';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useReport } from '@/hooks/report';
import { formatReportRange } from '@/lib/report';

import ReportRow from './ReportRow';
import ReportTotals from './ReportTotals';

export default function MemberReportSheet({ memberId, range, onClose }) {
	const { group, getMember } = useCurrentGroup();
	const query = useReport(range, memberId);
	const buildSections = ({ months, positions }) => [
		{ key: 'positions', title: 'By position', data: group.positions.length > 1 ? positions : [] },
		{ key: 'months', title: 'By month', data: months },
	];
	return (
		<Sheet
			title={getMember(memberId).displayName}
			subtitle={formatReportRange(range)}
			query={query}
			isFullHeight
			onClose={onClose}
		>
			<QueryView query={query}>
				{(report) => (
					<CardList
						header={<ReportTotals report={report} />}
						sections={buildSections(report)}
						renderRow={(row, section) => (
							<ReportRow report={report} dimension={section.key} row={row} />
						)}
					/>
				)}
			</QueryView>
		</Sheet>
	);
}
