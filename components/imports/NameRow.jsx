import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';

import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatEntryCount, formatMemberStatus, includeAdditions } from '@/lib/imports';
import { joinParts } from '@/lib/text';

import NameSheet from './NameSheet';
import PersonAvatar from './PersonAvatar';

const MAX_NAMED_CANDIDATE_COUNT = 2;

function formatCandidates({ candidateMemberIds, isUnknown }, getMember) {
	if (candidateMemberIds.length === 0) {
		return isUnknown ? 'Not in your group' : 'Resembles another name in the file';
	}
	return candidateMemberIds.length > MAX_NAMED_CANDIDATE_COUNT
		? 'Could be several members'
		: `Could be ${candidateMemberIds.map((id) => getMember(id).displayName).join(' or ')}`;
}

function describeName(name, getMember) {
	if (name.memberId) {
		const member = getMember(name.memberId);
		const displayName = member.displayName !== name.name && member.displayName;
		return {
			leading: <PersonAvatar member={member} />,
			status: joinParts(displayName, formatMemberStatus(member)),
		};
	}
	if (name.action === 'skip') {
		return { leading: <IconCircle icon={UserX} color="muted" />, status: 'Skipped' };
	}
	return {
		leading: <IconCircle icon={CircleQuestionMark} color="warning" />,
		status: formatCandidates(name, getMember),
	};
}

export default function NameRow({ name, preview, onChoose }) {
	const [isOpen, setIsOpen] = useState(false);
	const { getMember } = includeAdditions(useCurrentGroup(), preview);
	const { leading, status } = describeName(name, getMember);
	return (
		<>
			<ListRow
				title={name.name}
				subtitle={joinParts(status, formatEntryCount(name.rowCount))}
				leading={leading}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<NameSheet
					name={name}
					preview={preview}
					onChoose={onChoose}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
