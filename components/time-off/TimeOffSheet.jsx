import { useWatch } from 'react-hook-form';

import MemberPickerRow from '@/components/members/MemberPickerRow';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { IconCircle } from '@/components/ui/icon-circle';
import { OptionPickerRow } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useGroupLabel } from '@/hooks/groupLabel';
import { useGroups } from '@/hooks/groups';
import { useToday } from '@/hooks/onCall';
import { useRecordForm } from '@/hooks/recordForm';
import { useCreateTimeOff, useUpdateTimeOff } from '@/hooks/timeOff';
import { formatDate } from '@/lib/dates';
import { isAbsenceType, isWishType } from '@/lib/timeOff';
import { buildFormValues, buildTimeOffInput, describeSave } from '@/lib/timeOffForm';
import { MAX_NOTE_LENGTH, timeOffSchema } from '@/schemas/timeOff';
import { showToast } from '@/state/toasts';

import GroupChecklist from './GroupChecklist';
import PeriodFields from './PeriodFields';

const TYPE_OPTIONS = Object.entries(TIME_OFF_TYPES).map(
	([value, { label, description, icon }]) => ({
		value,
		label,
		description,
		leading: <IconCircle icon={icon} />,
	}),
);
const NEW_ENTRY = {
	type: 'vacation',
	note: '',
	days: [],
	weeksOfMonth: [],
	positionIds: [],
	// The server's default: all of the viewer's groups for an absence, otherwise the current one.
	groupIds: null,
};
const FIELDS = {
	type: (type) => `The type is now ${TIME_OFF_TYPES[type].label}`,
	startDate: (date) => `The first day is now ${formatDate(date)}`,
	endDate: (date) => (date ? `The last day is now ${formatDate(date)}` : 'It now has no end'),
	days: () => 'It now repeats on other days',
	weeksOfMonth: () => 'It now repeats on other days',
	positionIds: () => 'It now applies to other positions',
	groupIds: () => 'It now applies to other groups',
	note: (note) => (note ? `The note is now “${note}”` : 'The note was removed'),
};

/**
 * Edits `entry`, or if it is absent, adds an entry on the optional `dates`. `onSaved` receives the
 * stored entry.
 */
export default function TimeOffSheet({ entry, dates, onSaved, onClose }) {
	const { groupId, viewer, activePositions, getMember, hasPermission } = useCurrentGroup();
	const isEditor = hasPermission('edit_schedule');
	const groupLabel = useGroupLabel();
	const groups = useGroups().data ?? [];
	const today = useToday();
	const creation = useCreateTimeOff();
	const update = useUpdateTimeOff();
	const allPositionIds = activePositions.map(({ id }) => id);
	const form = useRecordForm(timeOffSchema, entry ?? { ...NEW_ENTRY, ...dates }, {
		fields: FIELDS,
		buildValues: (seen) => ({
			memberId: entry?.memberId ?? viewer.id,
			...buildFormValues(seen, { allPositionIds, today }),
		}),
	});
	const [memberId, type, note, groupIds] = useWatch({
		control: form.control,
		name: ['memberId', 'type', 'note', 'groupIds'],
	});
	const isOwn = memberId === viewer.id;
	const hasGroupChoice =
		isOwn && groups.length > 1 && (isAbsenceType(type) || entry?.groupIds.length > 1);
	const groupCount = hasGroupChoice ? (groupIds ?? groups).length : 1;
	const groupsLabel =
		groupCount > 1 ? `For ${groupCount} of your groups` : groupLabel && `Only for ${groupLabel}`;
	const creationTitle = isEditor ? 'Add time out' : 'Request time out';

	async function saveEntry({ seen, ...values }) {
		const input = buildTimeOffInput(values, allPositionIds);
		input.groupIds = hasGroupChoice ? input.groupIds : null;
		const savedEntry = entry
			? await update.mutateAsync({ ...input, id: entry.id, seen })
			: await creation.mutateAsync({ ...input, memberId: isOwn ? null : memberId });
		showToast(...describeSave(savedEntry, seen));
		onSaved?.(savedEntry);
	}

	return (
		<EditorSheet
			title={entry ? 'Edit time out' : creationTitle}
			subtitle={entry && !isOwn ? getMember(memberId).displayName : groupsLabel}
			form={form}
			permission={isOwn ? undefined : 'edit_schedule'}
			isFullHeight
			onSubmit={entry ? form.guardSave(saveEntry) : saveEntry}
			onClose={onClose}
		>
			{!isEditor && entry && entry.status !== 'pending' && !isWishType(type) && (
				<Callout message="A change sends this to a scheduler for approval." />
			)}
			<Section hint={TIME_OFF_TYPES[type].description}>
				<RowGroup>
					{isEditor && !entry && <FormField as={MemberPickerRow} form={form} name="memberId" />}
					<FormField
						as={OptionPickerRow}
						form={form}
						name="type"
						title="Type"
						options={TYPE_OPTIONS}
					/>
				</RowGroup>
			</Section>
			<PeriodFields form={form} />
			{hasGroupChoice && (
				<FormField
					as={GroupChecklist}
					form={form}
					name="groupIds"
					groups={groups}
					currentGroupId={groupId}
				/>
			)}
			<FormField
				as={TextField}
				form={form}
				name="note"
				label="Note (optional)"
				hint={`Only ${isOwn ? 'you' : 'the member'} and schedulers see it. ${note.length}/${MAX_NOTE_LENGTH}`}
				multiline
				// iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
				scrollEnabled={false}
			/>
		</EditorSheet>
	);
}
