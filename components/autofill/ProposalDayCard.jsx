import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Button } from '@/components/ui/button';
import { InlineWarning } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { isCovered, isOverwritten, isUnfilled } from '@/lib/autofill/days';
import { listDayWarnings } from '@/lib/autofill/memberExplanations';
import { PARTLY_OPEN_TEXT, formatOpenDayCause } from '@/lib/autofill/positionExplanations';
import { joinParts } from '@/lib/text';

const ORIGIN_LABELS = {
	proposed: 'Chosen by auto-fill',
	pinned: 'Pinned by you',
	kept: 'Already assigned',
	skipped: 'Not filled in this preview',
};

/** Says who has a ProposalDay and why. Without `onPin` it has no button. */
export default function ProposalDayCard({ day, disabled, onPin, onUnpin }) {
	const { getMember } = useCurrentGroup();
	const member = day.memberId && getMember(day.memberId);
	const buttonProps =
		day.origin === 'pinned'
			? { label: 'Unpin', icon: PinOff, onPress: onUnpin }
			: member && !member.isRemoved && { label: 'Pin', icon: Pin, onPress: onPin };
	return (
		<RowGroup>
			<ListRow
				title={member?.displayName ?? (isCovered(day) ? 'Covered by a colleague' : 'Open')}
				titleClassName={!member && !isCovered(day) && 'text-destructive'}
				subtitle={joinParts(
					isUnfilled(day) ? `Because ${formatOpenDayCause([day])}` : ORIGIN_LABELS[day.origin],
					isOverwritten(day) && `Replaces ${getMember(day.previousMemberId).displayName}`,
				)}
				leading={member && <MemberAvatar member={member} />}
				action={
					buttonProps?.onPress && <Button variant="link" disabled={disabled} {...buttonProps} />
				}
			>
				{day.isPartlyOpen && <InlineWarning message={PARTLY_OPEN_TEXT} />}
				{listDayWarnings(day).map((message) => (
					<InlineWarning key={message} message={message} />
				))}
			</ListRow>
		</RowGroup>
	);
}
