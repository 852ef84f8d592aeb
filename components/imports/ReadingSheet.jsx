import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { formatApiError } from '@/lib/errors';
import { LAYOUT_OPTIONS, correctColumn, correctSheet, listRoleOptions } from '@/lib/importReading';
import { formatEntryCount } from '@/lib/imports';

import SampleRow from './SampleRow';

const formatColumnTitle = ({ letter, samples: [text] }) =>
	text ? `${letter} · ${text}` : `Column ${letter}`;

/** Shows a sheet's first rows beside how they were read, and corrects its layout and columns. */
export default function ReadingSheet({ readingState, onCorrect, onClose }) {
	const { reading, query, correction, isReading } = readingState;
	const { sheets, options } = reading;
	const [sheetIndex, setSheetIndex] = useState(
		(sheets.find((item) => item.entryCount > 0) ?? sheets[0]).sheetIndex,
	);
	const sheet = sheets.find((item) => item.sheetIndex === sheetIndex);
	const error = correction.error ?? query.error;
	const sheetOptions = sheets.map((item) => ({
		value: item.sheetIndex,
		label: item.name,
		description: formatEntryCount(item.entryCount),
	}));

	const renderColumn = ({ columnIndex, ...column }) => (
		<OptionPickerRow
			key={columnIndex}
			title={formatColumnTitle(column)}
			options={listRoleOptions(sheet.layout)}
			value={column.role}
			onChange={(role) => onCorrect(correctColumn(options, sheetIndex, { columnIndex, role }))}
		/>
	);

	const footer = (
		<>
			{error && <Callout variant="error" message={formatApiError(error)} />}
			<Button
				label={isReading ? 'Reading again' : 'Done'}
				isLoading={isReading}
				onPress={onClose}
			/>
		</>
	);

	return (
		<Sheet
			title="How it was read"
			subtitle={formatEntryCount(sheet.entryCount)}
			footer={footer}
			isFullHeight
			onClose={onClose}
		>
			<ScrollContent>
				<RowGroup>
					{sheets.length > 1 && (
						<OptionPickerRow
							title="Sheet"
							options={sheetOptions}
							value={sheetIndex}
							onChange={setSheetIndex}
						/>
					)}
					<OptionPickerRow
						title="Layout"
						options={LAYOUT_OPTIONS}
						value={sheet.layout}
						onChange={(layout) =>
							onCorrect(correctSheet(options, sheetIndex, { layout, columns: [] }))
						}
					/>
					{sheet.columns.map(renderColumn)}
				</RowGroup>
				<Section title="First rows">
					<RowGroup>
						{sheet.firstRows.map((row) => (
							<SampleRow key={row.rowNumber} row={row} />
						))}
					</RowGroup>
				</Section>
			</ScrollContent>
		</Sheet>
	);
}
