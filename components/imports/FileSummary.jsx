import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { formatEntryCount, formatImportRange } from '@/lib/imports';
import { formatList, joinParts } from '@/lib/text';

import DateQuestions, { formatDateExample } from './DateQuestions';
import ReadingSheet from './ReadingSheet';
import UnusedCellsRow from './UnusedCellsRow';

function formatGuidance({ rowCount, needsYear, year, sheets }) {
	if (needsYear && !year) {
		return 'The dates in this file have no year. Choose the year of the first one.';
	}
	if (rowCount > 0) {
		return null;
	}
	return sheets.some((sheet) => sheet.needsMonth)
		? 'The days in this file have no month. Choose it below.'
		: 'No calls were found yet. Tap “How it was read” and say where the dates and names are.';
}

/** `readingState` is the result of `useImportReading`. `onCorrect` receives the new options. */
export default function FileSummary({ fileName, readingState, onCorrect }) {
	const { reading } = readingState;
	const [isCheckingReading, setIsCheckingReading] = useState(false);
	const hasEntries = reading.rowCount > 0;
	const guidance = formatGuidance(reading);
	const skippedSheets = formatList(reading.skippedSheetNames.map((name) => `“${name}”`));
	return (
		<>
			{guidance && <Callout variant="warning" message={guidance} />}
			<DateQuestions reading={reading} onCorrect={onCorrect} />
			<RowGroup>
				<ListRow
					accessible
					leading={<IconCircle icon={FileSpreadsheet} />}
					title={hasEntries ? formatImportRange(reading) : fileName}
					subtitle={joinParts(formatEntryCount(reading.rowCount), hasEntries && fileName)}
				/>
				<ListRow
					leading={<IconCircle icon={ScanText} />}
					title="How it was read"
					subtitle="Check or correct the layout"
					hasChevron
					onPress={() => setIsCheckingReading(true)}
				/>
				{reading.unused.length > 0 && <UnusedCellsRow reading={reading} />}
			</RowGroup>
			{reading.dateOrder === 'day_first' && !reading.isDateOrderAmbiguous && (
				<Callout message={`The day comes first in this file: ${formatDateExample(reading)}`} />
			)}
			{hasEntries && Boolean(skippedSheets) && (
				<Callout message={`No calls were found in ${skippedSheets}.`} />
			)}
			{isCheckingReading && (
				<ReadingSheet
					readingState={readingState}
					onCorrect={onCorrect}
					onClose={() => setIsCheckingReading(false)}
				/>
			)}
		</>
	);
}
