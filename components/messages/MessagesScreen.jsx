import Users from 'lucide-react-native/icons/users';
import { KeyboardAvoidingView, View } from 'react-native';

import GroupSwitcher from '@/components/groups/GroupSwitcher';
import { Badge } from '@/components/ui/badge';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useMessages } from '@/hooks/messages';

import MessageThread from './MessageThread';
import ThreadSkeleton from './ThreadSkeleton';

function ThreadHeader() {
	const { activeMembers } = useCurrentGroup();
	const readerCount = activeMembers.filter((member) => member.hasAccount).length;
	return (
		<View className="flex-row items-center justify-between gap-3 border-b border-border px-4 pb-2 pt-1">
			<GroupSwitcher />
			<Badge icon={Users} label={readerCount > 1 ? `${readerCount} people` : 'Only you'} />
		</View>
	);
}

export default function MessagesScreen() {
	const messagesQuery = useMessages();
	// Outermost, so that its frame is in screen coordinates and needs no keyboardVerticalOffset.
	return (
		<KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
			<Screen query={messagesQuery}>
				<ThreadHeader />
				<QueryView query={messagesQuery} skeleton={<ThreadSkeleton />}>
					{() => <MessageThread messagesQuery={messagesQuery} />}
				</QueryView>
			</Screen>
		</KeyboardAvoidingView>
	);
}
