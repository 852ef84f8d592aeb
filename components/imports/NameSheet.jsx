import History from 'lucide-react-native/icons/history';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

import { IconCircle } from '@/components/ui/icon-circle';
import { OptionPickerSheet } from '@/components/ui/option-picker';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatMemberStatus } from '@/lib/imports';
import { sortMembersByName } from '@/lib/memberOrder';
import { joinParts } from '@/lib/text';

import PersonAvatar from './PersonAvatar';

function listActionOptions({ newDisplayName }, hasPermission) {
	return [
		newDisplayName &&
			hasPermission('manage_members') && {
				value: 'add_member',
				label: 'A new member',
				description: `Adds ${newDisplayName}, who takes call`,
				leading: <IconCircle icon={UserPlus} />,
			},
		newDisplayName && {
			value: 'add_past_member',
			label: 'A past member',
			description: 'Has left, and appears on past days only',
			leading: <IconCircle icon={History} />,
		},
		{
			value: 'skip',
			label: 'Skip this name',
			description: 'Its days are not imported',
			leading: <IconCircle icon={UserX} color="muted" />,
		},
	].filter(Boolean);
}

export default function NameSheet({ name, preview, onChoose, onClose }) {
	const { group, hasPermission } = useCurrentGroup();
	const { nameIndex, action, memberId, candidateMemberIds } = name;
	const isCandidate = (member) => candidateMemberIds.includes(member.id);
	// A name cannot be matched to the member that it adds itself.
	const members = sortMembersByName([...group.members, ...preview.newMembers]).filter(
		(member) => action === 'match' || member.id !== memberId,
	);
	const actionOptions = listActionOptions(name, hasPermission);

	const buildMemberOption = (member) => ({
		value: member.id,
		label: member.displayName,
		description: joinParts(isCandidate(member) && 'Similar name', formatMemberStatus(member)),
		leading: <PersonAvatar member={member} />,
	});

	function chooseOption(value) {
		const isAction = actionOptions.some((option) => option.value === value);
		onChoose(
			isAction ? { nameIndex, action: value } : { nameIndex, action: 'match', memberId: value },
		);
	}

	return (
		<OptionPickerSheet
			title={`Who is “${name.name}”?`}
			options={[
				...members.filter(isCandidate).map(buildMemberOption),
				...actionOptions,
				...members.filter((member) => !isCandidate(member)).map(buildMemberOption),
			]}
			value={action === 'match' ? memberId : action}
			onChange={chooseOption}
			onClose={onClose}
		/>
	);
}
