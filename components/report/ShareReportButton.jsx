import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { ActionMenu } from '@/components/ui/action-menu';
import { IconButton } from '@/components/ui/icon-button';
import { useShareExport } from '@/hooks/exports';

const FORMATS = [
	{
		extension: 'xlsx',
		label: 'Excel',
		description: 'Each member’s totals, and every month and position',
		icon: FileSpreadsheet,
	},
	{
		extension: 'csv',
		label: 'CSV',
		description: 'One row for each member, month and position',
		icon: FileText,
	},
];

export default function ShareReportButton({ range }) {
	const sharing = useShareExport();
	const [isOpen, setIsOpen] = useState(false);
	const description = `call report ${range.startDate} to ${range.endDate}`;
	const actions = FORMATS.map(({ extension, ...action }) => ({
		...action,
		onPress: () => sharing.mutate({ kind: 'report', extension, params: range, description }),
	}));
	return (
		<>
			<IconButton
				icon={Share}
				label="Share report"
				requiresNetwork
				isLoading={sharing.isPending}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ActionMenu title="Share report" actions={actions} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
