import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/dates';
import { formatTimeUntilCall, getSiteLabel, mergeAdjacentCalls } from '@/lib/mySchedule';
import { formatSegmentEnd, formatShiftStart, isShiftInProgress } from '@/lib/shifts';
import { joinParts } from '@/lib/text';

function describeCall(call, now) {
	const location = joinParts(
		getSiteLabel(call),
		call.positionName,
		call.coveringForName && `for ${call.coveringForName}`,
	);
	const draftLabel = call.isDraft && 'draft';
	if (isShiftInProgress(call.shift, now)) {
		return {
			label: 'You are on call now',
			title: `Until ${formatSegmentEnd(call.shift, call.timeZone, now)}`,
			detail: location,
		};
	}
	return {
		label: joinParts('Your next call', formatTimeUntilCall(call, now), draftLabel),
		title: formatDate(call.shift.startDate, 'EEEE, MMM d'),
		detail: joinParts(formatShiftStart(call, call.timeZone), location),
	};
}

/** `calls` are those of one slot or block, in order. */
export default function NextCallCard({ calls, now }) {
	const { label, title, detail } = describeCall(mergeAdjacentCalls(calls)[0], now);
	return (
		<Card accessible className="gap-0.5 bg-brand px-[18px] py-4">
			<Text className="font-semibold text-sm text-white">{label}</Text>
			<Text variant="title" className="text-2xl text-white">
				{title}
			</Text>
			<Text className="text-md text-white">{detail}</Text>
		</Card>
	);
}
