import { useWatch } from 'react-hook-form';

import MemberPickerRow from '@/components/members/MemberPickerRow';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { DateRangePicker } from '@/components/ui/date-range-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useGroupLabel } from '@/hooks/groupLabel';
import { useSchemaForm } from '@/hooks/schemaForm';
import { useCreateTimeOff, useUpdateTimeOff } from '@/hooks/timeOff';
import { formatAssignedDates } from '@/lib/timeOff';
import { showToast } from '@/lib/toasts';
import { MAX_NOTE_LENGTH, timeOffSchema } from '@/schemas/timeOff';

const TYPE_OPTIONS = Object.entries(TIME_OFF_TYPES).map(([value, { label }]) => ({ value, label }));

function showSavedToast({ status, assignedDates }) {
	const message = status === 'pending' ? 'Saved as a request' : 'Time out saved';
	if (assignedDates.length > 0) {
		showToast(`${message}. ${formatAssignedDates(assignedDates)}.`, 'info');
	} else {
		showToast(message);
	}
}

/** Edits `entry`, or adds an entry if it is absent. `onSaved` receives the stored entry. */
export default function TimeOffSheet({ entry, onSaved, onClose }) {
	const { viewer, getMember, hasPermission } = useCurrentGroup();
	const isEditor = hasPermission('edit_schedule');
	const groupLabel = useGroupLabel();
	const creation = useCreateTimeOff();
	const update = useUpdateTimeOff();
	const form = useSchemaForm(timeOffSchema, {
		memberId: entry?.memberId ?? viewer.id,
		type: entry?.type ?? 'vacation',
		dates: entry ? { startDate: entry.startDate, endDate: entry.endDate } : null,
		note: entry?.note ?? '',
	});
	const [selectedMemberId, type, note] = useWatch({
		control: form.control,
		name: ['memberId', 'type', 'note'],
	});
	const creationTitle = isEditor ? 'Add time out' : 'Request time out';
	const noteAudience = isEditor ? 'the member' : 'you';

	async function saveEntry({ memberId, dates, ...fields }) {
		const savedEntry = entry
			? await update.mutateAsync({ id: entry.id, ...dates, ...fields })
			: await creation.mutateAsync({ memberId, ...dates, ...fields });
		showSavedToast(savedEntry);
		onSaved(savedEntry);
	}

	return (
		<EditorSheet
			title={entry ? 'Edit time out' : creationTitle}
			subtitle={
				entry ? getMember(entry.memberId).displayName : groupLabel && `Only for ${groupLabel}`
			}
			form={form}
			permission={selectedMemberId === viewer.id ? undefined : 'edit_schedule'}
			isFullHeight
			onSubmit={saveEntry}
			onClose={onClose}
		>
			{isEditor && !entry && (
				<RowGroup>
					<FormField as={MemberPickerRow} form={form} name="memberId" />
				</RowGroup>
			)}
			{!isEditor && entry && entry.status !== 'pending' && (
				<Callout message="A change sends this to a scheduler for approval again." />
			)}
			<Section hint={TIME_OFF_TYPES[type].description}>
				<FormField
					as={SegmentedControl}
					form={form}
					name="type"
					label="Type"
					options={TYPE_OPTIONS}
				/>
			</Section>
			<FormField as={DateRangePicker} form={form} name="dates" />
			<FormField
				as={TextField}
				form={form}
				name="note"
				label="Note (optional)"
				hint={`Only ${noteAudience} and schedulers see it. ${note.length}/${MAX_NOTE_LENGTH}`}
				multiline
				// iOS scrolls a multiline field above the keyboard only if it does not scroll itself.
				scrollEnabled={false}
			/>
		</EditorSheet>
	);
}
