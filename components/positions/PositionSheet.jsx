import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCreatePosition, usePositionDefaults, useUpdatePosition } from '@/hooks/positions';
import { useSchemaForm } from '@/hooks/schemaForm';
import { positionSchema } from '@/schemas/group';

import EligibleMembersRow from './EligibleMembersRow';

/** Shows the server's default start date until the user picks another. */
function NewStartDateRow({ value, placeholder, ...props }) {
	const defaults = usePositionDefaults().data;
	return (
		<DatePickerRow
			value={value ?? defaults?.startDate}
			placeholder={defaults ? placeholder : 'After scheduled days'}
			{...props}
		/>
	);
}

/** Edits `position`, or adds one if it is absent. */
export default function PositionSheet({ position, onClose }) {
	const { activeMembers } = useCurrentGroup();
	const creation = useCreatePosition();
	const update = useUpdatePosition();
	const form = useSchemaForm(positionSchema, {
		name: position?.name ?? '',
		isPublic: position?.isPublic ?? true,
		startDate: position?.startDate ?? null,
		eligibleMemberIds: activeMembers
			.map((member) => member.id)
			.filter((memberId) => position?.eligibleMemberIds.includes(memberId) ?? true),
	});

	const savePosition = (values) =>
		position
			? update.mutateAsync({ positionId: position.id, ...values })
			: creation.mutateAsync(values);

	return (
		<EditorSheet
			title={position ? 'Edit position' : 'Add position'}
			form={form}
			isFullHeight
			onSubmit={savePosition}
			onClose={onClose}
		>
			<FormField
				as={TextField}
				form={form}
				name="name"
				label="Position name"
				placeholder="Backup"
				autoCapitalize="words"
				autoFocus={!position}
			/>
			<Section hint="From its first day, a day without someone in this position shows as open.">
				<RowGroup>
					<FormField as={EligibleMembersRow} form={form} name="eligibleMemberIds" />
					<FormField as={SwitchRow} form={form} name="isPublic" title="Show on the public page" />
					<FormField
						as={position ? DatePickerRow : NewStartDateRow}
						form={form}
						name="startDate"
						title="First day"
						placeholder="From the beginning"
					/>
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
