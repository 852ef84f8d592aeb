import { useState } from 'react';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { OptionPickerSheet } from '@/components/ui/option-picker';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useInviteSuggestions } from '@/hooks/invites';
import { sortMembersByName } from '@/lib/memberOrder';
import { isEmailAddress, parseEmailList } from '@/lib/pastedLists';

const NEW_MEMBER_OPTION = { value: null, label: 'Someone new' };

const findLink = (links, email) => links.find((link) => link.email === email);

/**
 * Says whom each address in `text` is for. `value` lists the manager's choices as
 * `{ email, memberId }`; a suggestion links nobody until it is accepted.
 */
export default function InviteLinkPicker({ text, value: links, onChange }) {
	const { activeMembers, getMember } = useCurrentGroup();
	const [pickedEmail, setPickedEmail] = useState(null);
	const members = sortMembersByName(activeMembers).filter((member) => !member.hasAccount);
	const emails = parseEmailList(text).filter(isEmailAddress);
	const suggestions = useInviteSuggestions(members.length > 0 ? text : '').filter(
		({ email, memberId }) =>
			emails.includes(email) &&
			!links.some(
				(link) =>
					link.email === email || (link.memberId === memberId && emails.includes(link.email)),
			),
	);
	if (members.length === 0 || emails.length === 0) {
		return null;
	}

	function addLinks(newLinks) {
		const isReplaced = ({ email, memberId }) =>
			newLinks.some((link) => link.email === email || (memberId && link.memberId === memberId));
		onChange([...links.filter((link) => !isReplaced(link)), ...newLinks]);
	}

	function renderRow(email) {
		const memberId = findLink(links, email)?.memberId;
		const suggestion = findLink(suggestions, email);
		const suggestedName = suggestion && getMember(suggestion.memberId).displayName;
		return (
			<ListRow
				key={email}
				title={memberId ? getMember(memberId).displayName : NEW_MEMBER_OPTION.label}
				subtitle={email}
				hasChevron={!suggestion}
				action={
					suggestion && (
						<Button
							label="Yes"
							aria-label={`Yes, ${email} is ${suggestedName}`}
							variant="link"
							className="px-3.5"
							onPress={() => addLinks([suggestion])}
						/>
					)
				}
				onPress={() => setPickedEmail(email)}
			>
				{suggestion && <Text className="text-sm text-warning">Is this {suggestedName}?</Text>}
			</ListRow>
		);
	}

	const memberOptions = members.map((member) => ({
		value: member.id,
		label: member.displayName,
		leading: <MemberAvatar member={member} />,
	}));

	return (
		<Section
			title="Invite is for"
			hint="Already added by name? Choose them, and they keep their calls."
		>
			<RowGroup>{emails.map(renderRow)}</RowGroup>
			{suggestions.length > 1 && (
				<Button label="Yes to all" variant="secondary" onPress={() => addLinks(suggestions)} />
			)}
			{pickedEmail && (
				<OptionPickerSheet
					title={pickedEmail}
					options={[NEW_MEMBER_OPTION, ...memberOptions]}
					value={findLink(links, pickedEmail)?.memberId ?? null}
					onChange={(memberId) => addLinks([{ email: pickedEmail, memberId }])}
					onClose={() => setPickedEmail(null)}
				/>
			)}
		</Section>
	);
}
