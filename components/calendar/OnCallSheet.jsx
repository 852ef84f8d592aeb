import { View } from 'react-native';

import CoverButton from '@/components/covers/CoverButton';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { listUrgentCoverDates } from '@/lib/covers';
import { describeTurn } from '@/lib/onCallLabels';

import AssigneeAvatar from './AssigneeAvatar';
import CallButton from './CallButton';

function TurnRow({ turn, days, now, isRunning = false }) {
	const currentGroup = useCurrentGroup();
	const call = describeTurn(turn, currentGroup, now);
	const nextCall = turn.next && describeTurn(turn.next, currentGroup, now);
	const coverDates = currentGroup.hasPermission('edit_schedule')
		? listUrgentCoverDates(turn, days, now)
		: [turn.date];
	return (
		<ListRow
			title={call.name}
			titleClassName={!call.member && 'text-destructive'}
			leading={
				<View className="self-start pt-0.5">
					<AssigneeAvatar member={call.member} size={38} />
				</View>
			}
			action={isRunning && <CallButton phone={call.phone} className="mx-2.5" />}
			className="py-2.5"
		>
			{call.positionName && <Text className="text-sm">{call.positionName}</Text>}
			<Text variant="caption">{isRunning ? call.periodLabel : `From ${call.startLabel}`}</Text>
			{call.coverLabel && <Text variant="caption">{call.coverLabel}</Text>}
			{nextCall && (
				<Text variant="caption">{`Next: ${nextCall.name}, from ${nextCall.startLabel}`}</Text>
			)}
			<CoverButton
				date={turn.date}
				assignment={turn.assignment}
				sheetProps={{ dates: coverDates }}
				className="-mb-2.5 self-start px-0"
			/>
		</ListRow>
	);
}

/** Lists every running position, and when each of the others begins. `onCall` is from useOnCall. */
export default function OnCallSheet({ onCall: { running, upcoming, days, now, query }, onClose }) {
	const renderTurns = (turns, isRunning) => (
		<RowGroup>
			{turns.map((turn) => (
				<TurnRow
					key={turn.assignment.positionId}
					turn={turn}
					days={days}
					now={now}
					isRunning={isRunning}
				/>
			))}
		</RowGroup>
	);
	return (
		<Sheet title="On call now" query={query} onClose={onClose}>
			<ScrollContent className="pt-0">
				{running.length > 0 ? (
					renderTurns(running, true)
				) : (
					<Callout message="The group takes no call at this hour." />
				)}
				{upcoming.length > 0 && <Section title="Later">{renderTurns(upcoming, false)}</Section>}
			</ScrollContent>
		</Sheet>
	);
}
