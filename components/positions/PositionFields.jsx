import { useWatch } from 'react-hook-form';

import MemberChecklistRow from '@/components/groups/MemberChecklistRow';
import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePositionDefaults } from '@/hooks/positions';
import { listPositionNames } from '@/lib/callKinds';
import { formatList } from '@/lib/text';

import CallKindFields from './CallKindFields';
import PointsRow from './PointsRow';
import TallyChoice from './TallyChoice';

const ELIGIBILITY_NOTE =
	'Someone you add owes nothing for days already scheduled. Someone you take off keeps their assigned days until you reassign them.';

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

/** The fields of `positionSchema`, for `position` or for a new one if it is absent. */
export default function PositionFields({ form, position }) {
	const { group, activePositions } = useCurrentGroup();
	const { name, patterns, eligibleMemberIds } = useWatch({ control: form.control });
	const otherPositions = activePositions.filter(({ id }) => id !== position?.id);
	const hasStartDateRow = otherPositions.length > 0 || Boolean(position?.startDate);
	const names = listPositionNames(patterns, name.trim());

	return (
		<>
			<FormField
				as={TextField}
				form={form}
				name="name"
				label="Position name"
				placeholder={names.length > 1 ? 'Optional' : 'Backup'}
				hint={names.length > 1 && `Adds ${formatList(names)}, which count together.`}
				autoCapitalize="words"
				autoFocus={!position}
			/>
			<FormField
				as={CallKindFields}
				form={form}
				name="patterns"
				shiftStart={group.shiftStart}
				otherPositions={otherPositions}
				allowsPair={!position}
				showsDailyEditor={Boolean(position)}
			/>
			<Section
				hint={
					hasStartDateRow && 'From its first day, a day without someone in this position is open.'
				}
			>
				<RowGroup>
					<FormField
						as={MemberChecklistRow}
						form={form}
						name="eligibleMemberIds"
						title="Who takes it"
						note={position && ELIGIBILITY_NOTE}
					/>
					<FormField as={PointsRow} form={form} name="points" />
					<FormField as={SwitchRow} form={form} name="isPublic" title="Show on the public page" />
					{hasStartDateRow && (
						<FormField
							as={position ? DatePickerRow : NewStartDateRow}
							form={form}
							name="startDate"
							title="First day"
							placeholder="From the beginning"
						/>
					)}
				</RowGroup>
			</Section>
			<FormField
				as={TallyChoice}
				form={form}
				name="tallyPositionId"
				positionId={position?.id}
				memberIds={eligibleMemberIds}
			/>
		</>
	);
}
