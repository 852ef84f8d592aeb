import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { mergeClassNames } from '@/lib/classNames';
import { formatFullDate } from '@/lib/dates';
import { joinParts } from '@/lib/text';

function listReadings({ cells, entries, entryCount }) {
	if (entryCount === 0) {
		const uses = cells.map((cell) => cell.use);
		return [
			(uses.includes('date') && 'No call in this row') ||
				(uses.includes('heading') ? 'Heading' : 'Not used'),
		];
	}
	const lines = entries.map(({ date, task, name }) => joinParts(formatFullDate(date), task, name));
	return entryCount > lines.length ? [...lines, `and ${entryCount - lines.length} more`] : lines;
}

/** A row of the file, with what was read from it. A cell that was not used is struck through. */
export default function SampleRow({ row }) {
	return (
		<View accessible className="flex-row gap-3 px-3.5 py-2.5">
			<Text variant="caption" className="min-w-4 pt-1">
				{row.rowNumber}
			</Text>
			<View className="flex-1 gap-1.5">
				<View className="flex-row flex-wrap gap-1">
					{row.cells.map(({ text, use }, index) => (
						<View key={index} className="max-w-full rounded-md bg-background px-1.5 py-1">
							<Text className={mergeClassNames('text-sm', !use && 'text-muted line-through')}>
								{text}
							</Text>
						</View>
					))}
				</View>
				<Text variant="caption" className={row.entryCount > 0 && 'text-tint'}>
					{listReadings(row).join('\n')}
				</Text>
			</View>
		</View>
	);
}
