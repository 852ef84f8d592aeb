import { useWatch } from 'react-hook-form';

import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { useCallShareForm } from '@/hooks/callShareForm';
import { useToday } from '@/hooks/onCall';
import { getPercentOn, omitByStartDate } from '@/lib/callShares';
import { callShareSchema } from '@/schemas/member';

import CallShareRows from './CallShareRows';
import CallStartRows from './CallStartRows';
import DeleteEntryButton from './DeleteEntryButton';

/** Edits `share`, or adds a share if it is absent. */
export default function CallShareEditorSheet({ member, share, onClose }) {
	const today = useToday();
	const initialShare = share ?? {
		startDate: today,
		percent: getPercentOn(member.baseCallShares, today),
	};
	const { form, buildSave } = useCallShareForm(callShareSchema, member, initialShare);
	const startDate = useWatch({ control: form.control, name: 'startDate' });
	const isFirstShare = share?.startDate === member.baseCallShares[0].startDate;
	const saveShare = buildSave((values, { callShares }) => ({
		callShares: [...omitByStartDate(callShares, share, values), values],
	}));
	const deleteShare = buildSave((_, { callShares }) => ({
		callShares: omitByStartDate(callShares, share),
	}));
	return (
		<EditorSheet
			title={share ? 'Edit share' : 'Change share'}
			form={form}
			onSubmit={saveShare}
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
				<DeleteEntryButton
					label="Delete this share"
					message="The share before it will apply to these dates."
					onDelete={() => deleteShare().then(onClose)}
				/>
			)}
		</EditorSheet>
	);
}
