import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatEntryCount, formatImportRange } from '@/lib/imports';
import { formatList, joinParts } from '@/lib/text';

export default function FileSummary({ upload, onDateOrderChange }) {
	const isDayFirst = upload.dateOrder === 'day_first';
	const dateExample = `3/4 is read as ${isDayFirst ? 'April 3' : 'March 4'}.`;
	const skippedSheets = formatList(upload.skippedSheetNames.map((name) => `“${name}”`));
	return (
		<>
			<RowGroup>
				<ListRow
					accessible
					leading={<IconCircle icon={FileSpreadsheet} />}
					title={formatImportRange(upload)}
					subtitle={joinParts(formatEntryCount(upload.rowCount), upload.file.name)}
				/>
				{upload.isDateOrderAmbiguous && (
					<SwitchRow
						title="Day comes first"
						subtitle={`These dates fit both ways. ${dateExample}`}
						value={isDayFirst}
						onChange={(value) => onDateOrderChange(value ? 'day_first' : 'month_first')}
					/>
				)}
			</RowGroup>
			{isDayFirst && !upload.isDateOrderAmbiguous && (
				<Callout message={`The day comes first in this file: ${dateExample}`} />
			)}
			{Boolean(skippedSheets) && <Callout message={`No calls were found in ${skippedSheets}.`} />}
		</>
	);
}
