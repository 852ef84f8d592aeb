import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDecideWeekdayExclusion } from '@/hooks/preferences';
import { WEEKDAY_NAMES } from '@/lib/dates';

import DecisionButtons from './DecisionButtons';
import RequestSummary from './RequestSummary';

export default function WeekdayExclusionRow({ exclusion, showsMember }) {
	const member = useCurrentGroup().getMember(exclusion.memberId);
	const decision = useDecideWeekdayExclusion();
	const period = `Every ${WEEKDAY_NAMES[exclusion.weekday]}`;
	return (
		<>
			<RequestSummary
				request={exclusion}
				icon={CalendarOff}
				period={period}
				details="No call · Set in Preferences"
				showsMember={showsMember}
			/>
			<DecisionButtons
				mutation={decision}
				request={exclusion}
				description={`${member.displayName}, ${period}`}
			/>
		</>
	);
}
