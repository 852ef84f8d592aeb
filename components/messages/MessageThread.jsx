import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useReadMarker } from '@/hooks/messages';
import { useSendMessage, useThreadMessages } from '@/hooks/messageSending';
import { getPhoneDate } from '@/lib/dates';
import { buildMessageRows } from '@/lib/messageRows';

import MessageComposer from './MessageComposer';
import MessageRow from './MessageRow';

const SCROLLED_BACK_MIN_OFFSET = 80;
// A new message scrolls into view only for a reader who is already at the newest one.
const SCROLL_ANCHORING = {
	minIndexForVisible: 0,
	autoscrollToTopThreshold: SCROLLED_BACK_MIN_OFFSET,
};

// An unsent message has no id yet, and keeps its row when the server has stored it.
const getRowKey = ({ message }) => `${message.senderMemberId}:${message.idempotencyKey}`;

export default function MessageThread({ messagesQuery }) {
	const { data, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = messagesQuery;
	const messages = useThreadMessages(data);
	const rows = useMemo(() => buildMessageRows(messages), [messages]);
	const sendMessage = useSendMessage();
	const listRef = useRef(null);
	const [isScrolledBack, setIsScrolledBack] = useState(false);
	const today = getPhoneDate();
	useReadMarker(messagesQuery, isScrolledBack);

	const scrollToNewest = () => listRef.current?.scrollToOffset({ offset: 0 });

	// Fetching a page would cancel a refetch in progress, and lose the message that caused it.
	const loadOlderMessages = () => hasNextPage && !isFetching && fetchNextPage();

	function handleSend(body) {
		sendMessage({ body });
		scrollToNewest();
	}

	const olderMessagesButton = (
		<Button
			label="Earlier messages"
			variant="link"
			isLoading={isFetchingNextPage}
			requiresNetwork
			onPress={loadOlderMessages}
		/>
	);

	return (
		<>
			<View className="flex-1">
				{rows.length === 0 ? (
					<ScrollContent>
						<EmptyState
							icon={MessagesSquare}
							title="No messages yet"
							message="Write to everyone in this group to arrange cover or a hand-off."
						/>
					</ScrollContent>
				) : (
					<FlatList
						ref={listRef}
						inverted
						tabIndex={0}
						data={rows}
						keyExtractor={getRowKey}
						renderItem={({ item }) => <MessageRow {...item} today={today} />}
						ListFooterComponent={hasNextPage ? olderMessagesButton : null}
						onEndReached={loadOlderMessages}
						onScroll={({ nativeEvent }) =>
							setIsScrolledBack(nativeEvent.contentOffset.y > SCROLLED_BACK_MIN_OFFSET)
						}
						initialNumToRender={20}
						maintainVisibleContentPosition={SCROLL_ANCHORING}
						keyboardDismissMode="on-drag"
						keyboardShouldPersistTaps="handled"
						contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 10 }}
					/>
				)}
				{isScrolledBack && (
					<IconButton
						icon={ArrowDown}
						label="Go to the latest message"
						size={18}
						className="absolute bottom-2 right-2"
						circleClassName="border border-border bg-background"
						onPress={scrollToNewest}
					/>
				)}
			</View>
			<MessageComposer onSend={handleSend} />
		</>
	);
}
