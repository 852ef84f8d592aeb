import { memo } from 'react';
import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { mergeClassNames } from '@/lib/classNames';
import { formatDate } from '@/lib/dates';
import { formatMessageDay } from '@/lib/messageRows';
import { joinParts } from '@/lib/text';

import FailedSendActions from './FailedSendActions';

const AVATAR_SIZE = 32;

function DaySeparator({ label }) {
	return (
		<View className="mt-4 flex-row items-center gap-3">
			<View className="h-px flex-1 bg-border" />
			<Text variant="section" role="heading">
				{label}
			</Text>
			<View className="h-px flex-1 bg-border" />
		</View>
	);
}

function OwnBubble({ message, isFirstOfRun }) {
	return (
		<View
			className={mergeClassNames(
				'ml-12 self-end rounded-[20px] rounded-br-md px-3.5 py-2',
				message.errorText ? 'bg-destructive-surface' : 'bg-brand',
				!isFirstOfRun && 'rounded-tr-md',
			)}
		>
			<Text selectable className={message.errorText ? 'text-foreground' : 'text-white'}>
				{message.body}
			</Text>
		</View>
	);
}

function ReceivedBubble({ message, sender, isFirstOfRun, isLastOfRun }) {
	return (
		<View className="mr-8">
			{isFirstOfRun && (
				<Text variant="caption" numberOfLines={1} className="mb-1 ml-11 font-medium">
					{joinParts(sender.displayName, sender.isCovering && 'Covering')}
				</Text>
			)}
			<View className="flex-row items-end gap-2">
				<View style={{ width: AVATAR_SIZE }}>
					{isLastOfRun && <MemberAvatar member={sender} size={AVATAR_SIZE} />}
				</View>
				<View
					className={mergeClassNames(
						'shrink rounded-[20px] rounded-bl-md bg-card px-3.5 py-2',
						!isFirstOfRun && 'rounded-tl-md',
					)}
				>
					<Text selectable>{message.body}</Text>
				</View>
			</View>
		</View>
	);
}

function MessageRow({ message, today, isFirstOfDay, isFirstOfRun, isLastOfRun }) {
	const { getMember, viewer } = useCurrentGroup();
	const sender = getMember(message.senderMemberId);
	const isOwn = sender.id === viewer.id;
	const Bubble = isOwn ? OwnBubble : ReceivedBubble;
	const unsentStatus = message.errorText ? 'Not sent' : 'Sending…';
	const status = message.id ? formatDate(message.sentAt, 'h:mm a') : unsentStatus;
	return (
		<View>
			{isFirstOfDay && <DaySeparator label={formatMessageDay(message.sentAt, today)} />}
			<View
				accessible
				role="article"
				aria-label={`${isOwn ? 'You' : sender.displayName}: ${message.body}, ${status}`}
				className={isFirstOfRun ? 'mt-3' : 'mt-0.5'}
			>
				<Bubble
					message={message}
					sender={sender}
					isFirstOfRun={isFirstOfRun}
					isLastOfRun={isLastOfRun}
				/>
				{isLastOfRun && !message.errorText && (
					<Text className={['mt-1 text-xs text-muted', isOwn ? 'mr-1 self-end' : 'ml-11']}>
						{status}
					</Text>
				)}
			</View>
			{Boolean(message.errorText) && <FailedSendActions message={message} />}
		</View>
	);
}

export default memo(MessageRow);
