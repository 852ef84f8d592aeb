import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Plane from 'lucide-react-native/icons/plane';
import Replace from 'lucide-react-native/icons/replace';
import Users from 'lucide-react-native/icons/users';

import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatFullDate } from '@/lib/dates';
import { formatChangedSlot, formatReassignment, formatSlotCount } from '@/lib/history';
import {
	formatImportRange,
	formatImportedCover,
	formatTimeOffCount,
	getSlotKey,
	includeAdditions,
	mergeChoices,
} from '@/lib/imports';
import { joinParts } from '@/lib/text';

import DuplicateRow from './DuplicateRow';
import ListSheetRow from './ListSheetRow';

export default function ChangeSummary({ preview, choices, onChange }) {
	const group = includeAdditions(useCurrentGroup(), preview);
	const { additionCount, overwriteCount, duplicateCount, unchangedCount, timeOffCount } = preview;
	if (additionCount + overwriteCount + duplicateCount + unchangedCount + timeOffCount === 0) {
		return null;
	}

	const renderChange = (change) => (
		<ListRow
			accessible
			title={formatChangedSlot(change, group)}
			subtitle={[
				formatReassignment(change, group),
				...change.covers.map((cover) => formatImportedCover(cover, group)),
				change.removedCoverCount > 0 && 'Its present cover is removed',
			]
				.filter(Boolean)
				.join('\n')}
		/>
	);

	const renderTimeOff = (entry) => (
		<ListRow
			accessible
			title={group.getMember(entry.memberId).displayName}
			subtitle={joinParts(TIME_OFF_TYPES[entry.type].label, formatImportRange(entry))}
		/>
	);

	const renderDuplicate = ({ memberIds, chosenMemberId, ...slot }) => (
		<DuplicateRow
			title={formatChangedSlot(slot, group)}
			members={memberIds.map(group.getMember)}
			chosenMemberId={chosenMemberId}
			onChoose={(memberId) =>
				onChange(mergeChoices(choices, 'duplicates', [{ ...slot, memberId }]))
			}
		/>
	);

	return (
		<Section title="What will change">
			<RowGroup>
				{additionCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={CalendarPlus} color="success" />}
						title={`${formatSlotCount(additionCount, group)} filled`}
						subtitle="Check the dates and names"
						items={preview.additions}
						totalCount={additionCount}
						keyExtractor={getSlotKey}
						renderRow={renderChange}
					/>
				)}
				{duplicateCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={Users} color="warning" />}
						title={`${formatSlotCount(duplicateCount, group)} with several names`}
						subtitle="Left out unless you choose one"
						items={preview.duplicates}
						totalCount={duplicateCount}
						keyExtractor={getSlotKey}
						renderRow={renderDuplicate}
					/>
				)}
				{overwriteCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={Replace} color="warning" />}
						title={`${formatSlotCount(overwriteCount, group)} already assigned`}
						subtitle="The file names someone else"
						items={preview.overwrites}
						totalCount={overwriteCount}
						keyExtractor={getSlotKey}
						renderRow={renderChange}
					/>
				)}
				{overwriteCount > 0 && (
					<SwitchRow
						title="Overwrite with the file’s names"
						value={choices.overwritesAssigned}
						onChange={(overwritesAssigned) => onChange({ ...choices, overwritesAssigned })}
					/>
				)}
				{unchangedCount > 0 && (
					<ListRow
						leading={<IconCircle icon={CalendarCheck} color="muted" />}
						title={`${formatSlotCount(unchangedCount, group)} unchanged`}
						subtitle="The calendar already has the same name"
					/>
				)}
				{timeOffCount > 0 && (
					<ListSheetRow
						leading={<IconCircle icon={Plane} color="success" />}
						title={`${formatTimeOffCount(timeOffCount)} added`}
						subtitle="Days in a row become one entry"
						items={preview.timeOff}
						totalCount={timeOffCount}
						keyExtractor={({ memberId, startDate, type }) => memberId + startDate + type}
						renderRow={renderTimeOff}
					/>
				)}
				{preview.newPositions
					.filter(({ startDate }) => startDate)
					.map(({ id, name, startDate }) => (
						<ListRow
							key={id}
							leading={<IconCircle icon={CalendarClock} color="success" />}
							title={`${name} is a new position`}
							subtitle={`Its first day is ${formatFullDate(startDate)}`}
						/>
					))}
				{preview.earlierPositionStarts.map(({ positionId, startDate }) => (
					<ListRow
						key={positionId}
						leading={<IconCircle icon={CalendarClock} color="muted" />}
						title={`${group.positionsById[positionId]?.name} starts earlier`}
						subtitle={`Its first day becomes ${formatFullDate(startDate)}`}
					/>
				))}
			</RowGroup>
		</Section>
	);
}
