import { useFormState, useWatch } from 'react-hook-form';

import CoveringRow from '@/components/members/CoveringRow';
import RolePicker from '@/components/members/RolePicker';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { useCreateInvites } from '@/hooks/invites';
import { useSchemaForm } from '@/hooks/schemaForm';
import { parseEmailList } from '@/lib/pastedLists';
import { formatCount } from '@/lib/text';
import { addsMember, formatInvalidEmail, invitesSchema, selectLinks } from '@/schemas/member';
import { showToast } from '@/state/toasts';

import InviteLinkPicker from './InviteLinkPicker';
import TakesCallPicker from './TakesCallPicker';

function describeResult({ inviteIds, skippedEmails }) {
	const skippedSubject =
		skippedEmails.length === 1 ? `${skippedEmails[0]} is` : `${skippedEmails.length} people are`;
	return [
		inviteIds.length > 0 && `Sending ${formatCount(inviteIds.length, 'invite')}`,
		skippedEmails.length > 0 && `${skippedSubject} already in this group`,
	]
		.filter(Boolean)
		.join('; ');
}

/** With `member`, the invite links an account to that member. */
export default function InviteSheet({ member, onClose }) {
	const creation = useCreateInvites();
	const form = useSchemaForm(invitesSchema, {
		emails: '',
		role: 'view_only',
		memberId: member?.id ?? null,
		links: [],
		callSharePercent: null,
		isCovering: false,
	});
	const draft = useWatch({ control: form.control });
	const { errors } = useFormState({ control: form.control });
	const emails = parseEmailList(draft.emails);

	const hasNewMember = addsMember({ ...draft, emails });

	async function sendInvites(values) {
		const links = selectLinks(values.links, values.emails);
		const callSharePercent = values.callSharePercent ?? undefined;
		try {
			showToast(
				describeResult(await creation.mutateAsync({ ...values, links, callSharePercent })),
				'info',
			);
		} catch (error) {
			// The server validates addresses more strictly than the form does.
			const refusedEmail = values.emails.find(
				(_, index) => error.parameters?.field === `emails.${index}`,
			);
			if (refusedEmail) {
				form.setError('emails', { message: formatInvalidEmail(refusedEmail) });
			}
			throw error;
		}
	}

	return (
		<EditorSheet
			title="Invite by e-mail"
			subtitle={member?.displayName ?? (emails.length > 1 && `${emails.length} addresses`)}
			submitLabel="Send"
			permission="manage_members"
			form={form}
			isFullHeight
			onSubmit={sendInvites}
			onClose={onClose}
		>
			{/* The question can be off screen, below a long list of addresses. */}
			{hasNewMember && errors.callSharePercent && (
				<Callout variant="error" message="Answer “Takes call?” below before you send." />
			)}
			<FormField
				as={TextField}
				form={form}
				name="emails"
				label={member ? 'E-mail address' : 'E-mail addresses'}
				placeholder={member ? 'name@hospital.org' : 'Type one address, or paste several'}
				hint="Use the address of their Microsoft organization account. The link works once, for 7 days."
				className={!member && 'max-h-48 min-h-24'}
				multiline={!member}
				inputMode="email"
				autoCapitalize="none"
				autoCorrect={false}
				autoFocus
			/>
			{!member && <FormField as={InviteLinkPicker} form={form} name="links" text={draft.emails} />}
			{hasNewMember && (
				<>
					<FormField as={TakesCallPicker} form={form} name="callSharePercent" />
					{draft.callSharePercent > 0 && (
						<RowGroup>
							<FormField as={CoveringRow} form={form} name="isCovering" />
						</RowGroup>
					)}
				</>
			)}
			<Section title="Role">
				<FormField as={RolePicker} form={form} name="role" />
			</Section>
		</EditorSheet>
	);
}
