import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { View } from 'react-native';

import ShareScheduleButton from '@/components/exports/ShareScheduleButton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatDate } from '@/lib/dates';
import { formatFinalMonths } from '@/lib/monthProblems';
import { formatCount, formatList } from '@/lib/text';

/** Names the members whom the notice of a CompletionResponse did not reach. */
export default function UnreachedMembersSheet({ completion, onClose }) {
	const { completedMonths, unreachedMemberIds } = completion;
	const { getMember, hasPermission } = useCurrentGroup();
	const names = unreachedMemberIds.map((id) => getMember(id).displayName);

	function openMembers() {
		onClose();
		router.navigate('/more/members');
	}

	return (
		<Sheet title={formatFinalMonths(completedMonths)} onClose={onClose}>
			<ScrollContent className="pb-4 pt-0">
				<Section
					title={`${formatCount(names.length, 'colleague')} not notified`}
					hint="Evencall notifies only members who have an account."
				>
					<Card>
						<Text>{formatList(names)}</Text>
					</Card>
				</Section>
				<View className="gap-2">
					{completedMonths.map((month) => (
						<ShareScheduleButton
							key={month}
							label={`Share ${formatDate(month, 'MMMM')} as PDF`}
							extension="pdf"
							params={{ month }}
							periodLabel={month}
						/>
					))}
					{hasPermission('manage_members') && (
						<Button label="Invite them" icon={Mail} variant="secondary" onPress={openMembers} />
					)}
				</View>
			</ScrollContent>
		</Sheet>
	);
}
