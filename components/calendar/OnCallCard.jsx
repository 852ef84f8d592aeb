import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { showCalendarWeek } from '@/hooks/calendarPeriod';
import { findOnCallMember } from '@/lib/days';
import { formatShiftEnd } from '@/lib/shifts';
import { joinParts } from '@/lib/text';

import AssigneeAvatar from './AssigneeAvatar';

const CARD_CLASSES = 'min-h-[76px] flex-row items-center gap-3 py-2';

function OtherCallsText({ calls }) {
	const openCalls = calls.filter((call) => !call.member);
	if (openCalls.length > 0) {
		const subject =
			openCalls.length > 1 ? `${openCalls.length} positions` : openCalls[0].positionName;
		return <Text className="font-medium text-sm text-destructive">{subject} not assigned</Text>;
	}
	const [{ positionName, member }] = calls;
	return calls.length > 1
		? `${calls.length} more positions`
		: `${positionName} ${member.displayName}`;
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
			<Card className="min-h-[76px] justify-center py-2">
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

/** `day` is the day whose shift is in progress. A press opens its week, which lists every position. */
export default function OnCallCard({ day, query }) {
	const { group, getMember, positionsById } = useCurrentGroup();
	if (!day) {
		return <UnknownOnCallCard query={query} />;
	}
	const [firstCall, ...otherCalls] = day.assignments.map((assignment) => ({
		positionName: positionsById[assignment.positionId]?.name ?? '',
		member: findOnCallMember(assignment, getMember),
	}));
	const member = firstCall?.member;
	return (
		<Pressable
			role="button"
			accessibilityHint="Opens this week"
			className="active:opacity-60"
			onPress={() => showCalendarWeek(day.date)}
		>
			<Card className={CARD_CLASSES}>
				<AssigneeAvatar member={member} size={44} />
				<View className="flex-1">
					<View className="flex-row items-center gap-1.5">
						{member && <View className="h-[7px] w-[7px] rounded-full bg-success" />}
						<Text
							numberOfLines={1}
							className={['shrink font-medium text-sm', member ? 'text-success' : 'text-muted']}
						>
							{joinParts('On call now', otherCalls.length > 0 && firstCall.positionName)}
						</Text>
					</View>
					<Text variant="header" numberOfLines={2} className={!member && 'text-destructive'}>
						{member?.displayName ?? 'Not assigned'}
					</Text>
					<Text variant="caption" numberOfLines={2}>
						Until {formatShiftEnd(day, group.timeZone)}
						{otherCalls.length > 0 && (
							<>
								{' · '}
								<OtherCallsText calls={otherCalls} />
							</>
						)}
					</Text>
				</View>
			</Card>
		</Pressable>
	);
}
