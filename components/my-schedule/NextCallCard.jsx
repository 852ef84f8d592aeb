import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/dates';
import { formatTimeUntilCall, getSiteLabel } from '@/lib/mySchedule';
import { formatShiftEnd, formatShiftStart, isShiftInProgress } from '@/lib/shifts';
import { joinParts } from '@/lib/text';

function describeCall(call, now) {
	const location = joinParts(getSiteLabel(call), call.positionName);
	const draftLabel = call.isDraft && 'draft';
	if (isShiftInProgress(call.shift, now)) {
		return {
			label: 'You are on call now',
			title: `Until ${formatShiftEnd(call, call.timeZone)}`,
			detail: location,
		};
	}
	return {
		label: joinParts('Your next call', formatTimeUntilCall(call, now), draftLabel),
		title: formatDate(call.date, 'EEEE, MMM d'),
		detail: joinParts(formatShiftStart(call, call.timeZone), location),
	};
}

export default function NextCallCard({ call, now }) {
	const { label, title, detail } = describeCall(call, now);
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
