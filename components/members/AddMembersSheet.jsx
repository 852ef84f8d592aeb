import { useWatch } from 'react-hook-form';

import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useAddMembers, useNameList } from '@/hooks/members';
import { useSchemaForm } from '@/hooks/schemaForm';
import { FULL_SHARE_PERCENT } from '@/lib/callShares';
import { formatCount } from '@/lib/text';
import { newMembersSchema } from '@/schemas/member';
import { showToast } from '@/state/toasts';

import CallShareRows from './CallShareRows';
import CallStartRows from './CallStartRows';
import CoveringRow from './CoveringRow';
import ReadNameList from './ReadNameList';

export default function AddMembersSheet({ onClose }) {
	const addition = useAddMembers();
	const form = useSchemaForm(newMembersSchema, {
		names: '',
		callSharePercent: FULL_SHARE_PERCENT,
		callStartDate: null,
		isCovering: false,
	});
	const draft = useWatch({ control: form.control });
	const { names: shownNames, loadNames } = useNameList(draft.names);

	async function addMembers({ callSharePercent, callStartDate, isCovering }) {
		const names = await loadNames();
		const fields = { callSharePercent, callStartDate, isCovering };
		await addition.mutateAsync(names.map((displayName) => ({ displayName, ...fields })));
		showToast(`${formatCount(names.length, 'colleague')} added`);
	}

	return (
		<EditorSheet
			title="Add colleagues"
			subtitle="No account needed"
			permission="manage_members"
			form={form}
			isFullHeight
			onSubmit={addMembers}
			onClose={onClose}
		>
			<FormField
				as={TextField}
				form={form}
				name="names"
				label="Names"
				placeholder="One name on each line, or paste a list"
				hint="You can schedule them right away and invite them later."
				className="max-h-64 min-h-36"
				multiline
				autoFocus
				autoCapitalize="words"
				autoCorrect={false}
			/>
			{shownNames.length > 0 && <ReadNameList names={shownNames} />}
			<Section title={shownNames.length > 1 ? 'Call for each of them' : 'Call'}>
				<RowGroup>
					<FormField as={CallShareRows} form={form} name="callSharePercent" />
					{draft.callSharePercent > 0 && (
						<FormField as={CallStartRows} form={form} name="callStartDate" />
					)}
					<FormField as={CoveringRow} form={form} name="isCovering" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
