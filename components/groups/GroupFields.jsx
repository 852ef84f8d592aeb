import { RowGroup } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { StepperRow } from '@/components/ui/stepper-row';
import { TextField } from '@/components/ui/text-field';
import { TimePickerRow } from '@/components/ui/time-picker';
import { MAX_CONSECUTIVE_LIMIT } from '@/schemas/group';

import HolidayListRow from './HolidayListRow';
import TimeZoneRow from './TimeZoneRow';

/** The fields of `groupSchema`. `children` follow the name and the site. */
export default function GroupFields({ form, autoFocus = false, hasShiftStart = true, children }) {
	return (
		<>
			<FormField
				as={TextField}
				form={form}
				name="name"
				label="Group name"
				placeholder="Cardiology"
				autoCapitalize="words"
				autoFocus={autoFocus}
			/>
			<FormField
				as={TextField}
				form={form}
				name="site"
				label="Site (optional)"
				placeholder="Hospital or practice"
				autoCapitalize="words"
			/>
			{children}
			<Section title="Schedule">
				<RowGroup>
					<FormField as={TimeZoneRow} form={form} name="timeZone" />
					{hasShiftStart && (
						<FormField as={TimePickerRow} form={form} name="shiftStart" title="Shift start" />
					)}
					<FormField
						as={StepperRow}
						form={form}
						name="maxConsecutive"
						title="Most call days in a row"
						min={1}
						max={MAX_CONSECUTIVE_LIMIT}
					/>
					<FormField as={HolidayListRow} form={form} name="holidays" />
				</RowGroup>
			</Section>
		</>
	);
}
