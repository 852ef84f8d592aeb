import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { findSuccessor } from '@/lib/onCall';
import { describeTurn } from '@/lib/onCallLabels';
import { joinParts } from '@/lib/text';

import AssigneeAvatar from './AssigneeAvatar';
import CallButton from './CallButton';
import OnCallSheet from './OnCallSheet';

const CARD_CLASSES = 'min-h-[70px] flex-row items-center gap-3 py-1';
// A longer name wraps, so the card is condensed to leave room for a six-week month.
const MAX_SHORT_NAME_LENGTH = 30;

/** Names the other running positions or, if there are none, who takes over. */
function OtherCallsText({ otherCalls, successor, isCondensed }) {
	const openCalls = otherCalls.filter((call) => !call.member);
	if (openCalls.length > 0) {
		const subject =
			openCalls.length > 1 ? `${openCalls.length} positions` : openCalls[0].positionName;
		return <Text className="font-medium text-sm text-destructive">{subject} not assigned</Text>;
	}
	if (isCondensed && otherCalls.length > 0) {
		return `${otherCalls.length} more`;
	}
	if (otherCalls.length > 1) {
		return `${otherCalls.length} more positions`;
	}
	return otherCalls.length === 1
		? `${otherCalls[0].positionName}: ${otherCalls[0].name}`
		: `then ${successor.member ? successor.name : 'nobody'}`;
}

function RunningSummary({ call, otherCalls, successor }) {
	const { member, name, positionName, coverLabel, endLabel, periodLabel } = call;
	const isCondensed = name.length > MAX_SHORT_NAME_LENGTH;
	return (
		<>
			<AssigneeAvatar member={member} size={44} />
			<View className="flex-1">
				<View className="flex-row items-center gap-1.5">
					{member && <View className="h-[7px] w-[7px] rounded-full bg-success" />}
					<Text
						numberOfLines={1}
						className={['shrink font-medium text-sm', member ? 'text-success' : 'text-muted']}
					>
						{joinParts('On call now', positionName)}
					</Text>
				</View>
				<Text
					variant="header"
					className={[isCondensed && 'text-md', !member && 'text-destructive']}
				>
					{name}
				</Text>
				<Text variant="caption">
					{coverLabel ? `${coverLabel} until ${endLabel}` : periodLabel}
					{(otherCalls.length > 0 || successor) && (
						<>
							{' · '}
							<OtherCallsText
								otherCalls={otherCalls}
								successor={successor}
								isCondensed={isCondensed}
							/>
						</>
					)}
				</Text>
			</View>
		</>
	);
}

function IdleSummary({ nextCall }) {
	return (
		<>
			<IconCircle icon={Moon} color="muted" />
			<View className="flex-1">
				<Text variant="header">No call right now</Text>
				{nextCall && (
					<Text variant="caption">
						{joinParts(`Next begins ${nextCall.startLabel}`, nextCall.positionName, nextCall.name)}
					</Text>
				)}
			</View>
		</>
	);
}

function UnknownOnCallCard({ query }) {
	if (!query.isError && !query.isPaused) {
		return (
			<Card className={CARD_CLASSES}>
				<Skeleton className="h-11 w-11 rounded-full" />
				<Skeleton className="h-4 w-1/2" />
			</Card>
		);
	}
	return (
		<Pressable role="button" className="active:opacity-60" onPress={() => query.refetch()}>
			<Card className="min-h-[70px] justify-center py-1">
				<Text variant="header">Can’t tell who is on call</Text>
				<Text variant="caption">
					{query.isPaused
						? 'Today’s schedule isn’t saved on this phone.'
						: 'Today’s schedule didn’t load. Tap to reload.'}
				</Text>
			</Card>
		</Pressable>
	);
}

/** `onCall` is from useOnCall. A press lists every position. */
export default function OnCallCard({ onCall }) {
	const { query, isKnown, running, upcoming, now } = onCall;
	const currentGroup = useCurrentGroup();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	if (!isKnown) {
		return <UnknownOnCallCard query={query} />;
	}
	const describe = (turn) => turn && describeTurn(turn, currentGroup, now);
	const [call, ...otherCalls] = running.map(describe);
	return (
		<View className="flex-row items-center rounded-xl bg-card">
			<Pressable
				role="button"
				accessibilityHint="Shows who is on call and who is next"
				className="flex-1 active:opacity-60"
				onPress={() => setIsSheetOpen(true)}
			>
				<Card className={CARD_CLASSES}>
					{call ? (
						<RunningSummary
							call={call}
							otherCalls={otherCalls}
							successor={describe(findSuccessor(running[0], upcoming))}
						/>
					) : (
						<IdleSummary nextCall={describe(upcoming[0])} />
					)}
				</Card>
			</Pressable>
			<CallButton phone={call?.phone} className="-ml-2 mr-2.5" />
			{isSheetOpen && <OnCallSheet onCall={onCall} onClose={() => setIsSheetOpen(false)} />}
		</View>
	);
}
