import Grid2x2X from 'lucide-react-native/icons/grid-2x2-x';
import { useState } from 'react';

import { Callout } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { formatApiError } from '@/lib/errors';
import { UNUSED_REASONS, countCells, countUnreadCalls } from '@/lib/importReading';
import { formatCount, joinParts } from '@/lib/text';

function buildSection({ reason, cells, cellCount }) {
	const count = cells.length < cellCount ? `first ${cells.length} of ${cellCount}` : cellCount;
	return { key: reason, title: `${UNUSED_REASONS[reason].label} (${count})`, data: cells };
}

const renderCell = ({ sheetName, rowNumber, columnLetter, text }) => (
	<ListRow
		accessible
		title={text}
		subtitle={joinParts(sheetName, `Row ${rowNumber}, column ${columnLetter}`)}
	/>
);

function formatProblems({ problems, problemCount }) {
	const lines = problems.map(formatApiError);
	const otherCount = problemCount - lines.length;
	return [
		...lines,
		...(otherCount > 0 ? [`And ${formatCount(otherCount, 'more row')}.`] : []),
	].join('\n');
}

/** Opens the list of every cell that is not a call, a date or a heading. */
export default function UnusedCellsRow({ reading }) {
	const [isOpen, setIsOpen] = useState(false);
	const title = `${formatCount(countCells(reading.unused), 'cell')} not used`;
	const [firstProblem] = reading.problems;
	const [{ cells: firstCells }] = reading.unused;
	return (
		<>
			<ListRow
				leading={
					<IconCircle icon={Grid2x2X} color={countUnreadCalls(reading) ? 'warning' : 'muted'} />
				}
				title={title}
				subtitle={firstProblem ? formatApiError(firstProblem) : `Such as “${firstCells[0].text}”`}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<Sheet title={title} isFullHeight onClose={() => setIsOpen(false)}>
					<CardList
						header={firstProblem && <Callout variant="warning" message={formatProblems(reading)} />}
						sections={reading.unused.map(buildSection)}
						keyExtractor={(_, index) => String(index)}
						renderRow={renderCell}
					/>
				</Sheet>
			)}
		</>
	);
}
