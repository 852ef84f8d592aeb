import { getCalendars } from 'expo-localization';
import { useWatch } from 'react-hook-form';

import { TakesCallRow } from '@/components/members/CallShareRows';
import CallKindFields from '@/components/positions/CallKindFields';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { useCreateGroup } from '@/hooks/groups';
import { useSchemaForm } from '@/hooks/schemaForm';
import { DAILY_PATTERNS, buildPositionInputs } from '@/lib/callKinds';
import { FULL_SHARE_PERCENT } from '@/lib/callShares';
import { usesShiftStart } from '@/lib/patterns';
import { newGroupSchema } from '@/schemas/group';

import GroupFields from './GroupFields';

const FIRST_POSITION_NAME = 'Primary';

/** `onCreated` receives the id of the new group. */
export default function CreateGroupSheet({ onCreated, onClose }) {
	const creation = useCreateGroup();
	const form = useSchemaForm(newGroupSchema, {
		name: '',
		site: '',
		timeZone: getCalendars()[0].timeZone,
		shiftStart: '07:00',
		maxConsecutive: 2,
		holidays: undefined,
		patterns: DAILY_PATTERNS,
		callSharePercent: FULL_SHARE_PERCENT,
	});
	const draft = useWatch({ control: form.control });

	// A phone can report a zone that is no IANA name, such as GMT+05:30.
	function markRejectedTimeZone(error) {
		if (error.parameters?.field === 'timeZone') {
			form.setError('timeZone', { message: 'Choose a time zone from the list.' });
		}
	}

	async function submitGroup({ patterns, ...values }) {
		const positions = buildPositionInputs(patterns, patterns.length > 1 ? '' : FIRST_POSITION_NAME);
		const group = await creation.mutateAsync(
			{ ...values, positions },
			{ onError: markRejectedTimeZone },
		);
		onCreated(group.id);
	}

	return (
		<EditorSheet
			title="Create group"
			form={form}
			isFullHeight
			onSubmit={submitGroup}
			onClose={onClose}
		>
			<GroupFields form={form} hasShiftStart={usesShiftStart(draft.patterns)} autoFocus>
				<FormField
					as={CallKindFields}
					form={form}
					name="patterns"
					shiftStart={draft.shiftStart}
					allowsPair
				/>
			</GroupFields>
			<Section title="You, the Owner">
				<RowGroup>
					<FormField as={TakesCallRow} form={form} name="callSharePercent" />
				</RowGroup>
			</Section>
		</EditorSheet>
	);
}
