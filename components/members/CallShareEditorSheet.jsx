import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { useToday } from '@/hooks/onCall';
import { useSchemaForm } from '@/hooks/schemaForm';
import { getPercentOn, insertCallShare } from '@/lib/callShares';
import { callShareSchema } from '@/schemas/member';

import CallShareRows from './CallShareRows';
import CallStartRows from './CallStartRows';

/** Edits `share`, or adds a share if it is absent. `onSave` receives the member's whole list. */
export default function CallShareEditorSheet({ share, callShares, onSave, onClose }) {
	const today = useToday();
	const initialShare = share ?? { startDate: today, percent: getPercentOn(callShares, today) };
	const form = useSchemaForm(callShareSchema, initialShare);
	const startDate = useWatch({ control: form.control, name: 'startDate' });
	const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
	const otherShares = callShares.filter((other) => other.startDate !== share?.startDate);
	const isFirstShare = share?.startDate === callShares[0].startDate;
	return (
		<EditorSheet
			title={share ? 'Edit share' : 'Change share'}
			form={form}
			onSubmit={(newShare) => onSave(insertCallShare(otherShares, newShare))}
			onClose={onClose}
		>
			<RowGroup>
				<FormField as={CallShareRows} form={form} name="percent" />
				{isFirstShare ? (
					<FormField as={CallStartRows} form={form} name="startDate" />
				) : (
					<FormField as={DatePickerRow} form={form} name="startDate" title="From" />
				)}
			</RowGroup>
			{(startDate === null || startDate < today) && (
				<Callout message="This covers past days too, so it changes fair shares in Tallies." />
			)}
			{share && !isFirstShare && (
				<Button
					label="Delete this share"
					variant="destructive"
					requiresNetwork
					onPress={() => setIsConfirmingDeletion(true)}
				/>
			)}
			{isConfirmingDeletion && (
				<ConfirmationAlert
					title="Delete this share?"
					message="The share before it will apply to these dates."
					confirmLabel="Delete"
					isDestructive
					onConfirm={() => onSave(otherShares).then(onClose)}
					onClose={() => setIsConfirmingDeletion(false)}
				/>
			)}
		</EditorSheet>
	);
}
