import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDecideWeekdayExclusion } from '@/hooks/preferences';
import { WEEKDAY_NAMES } from '@/lib/dates';

import DecisionButtons from './DecisionButtons';
import RequestSummary from './RequestSummary';

export default function WeekdayRequestRow({ request, showsMember }) {
	const member = useCurrentGroup().getMember(request.memberId);
	const decision = useDecideWeekdayExclusion();
	const period = `Every ${WEEKDAY_NAMES[request.weekday]}`;
	return (
		<>
			<RequestSummary
				request={request}
				icon={CalendarOff}
				period={period}
				details="No call"
				showsMember={showsMember}
			/>
			<DecisionButtons
				mutation={decision}
				request={request}
				description={`${member.displayName}, ${period}`}
			/>
		</>
	);
}
