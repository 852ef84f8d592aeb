import { View } from 'react-native';

import MemberAvatar from '@/components/members/MemberAvatar';
import DecisionButtons from '@/components/time-off/DecisionButtons';
import ShortageAlert from '@/components/time-off/ShortageAlert';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useTimeOffDecision } from '@/hooks/timeOffDecision';
import { formatDateRuns } from '@/lib/autofill/days';
import { formatRequestPeriod } from '@/lib/autofill/memberExplanations';
import { getMonthOfDate } from '@/lib/dates';
import { formatList, joinParts, preventDateBreaks } from '@/lib/text';

const formatHolidayHistory = ({ holidayLabel, lastYear }) =>
	lastYear ? `Last had ${holidayLabel} in ${lastYear}` : `Has not had ${holidayLabel} before`;

function RequestRow({ item, month, onDecided }) {
	const { request, openDates, holidayLabel } = item;
	const member = useCurrentGroup().getMember(request.memberId);
	const decision = useTimeOffDecision(onDecided);
	const period = formatRequestPeriod(request, month);
	return (
		<>
			<ListRow
				title={member.displayName}
				subtitle={joinParts(TIME_OFF_TYPES[request.type].label, period)}
				leading={<MemberAvatar member={member} />}
				className="items-start py-3"
			>
				<Text className="pt-0.5 text-sm">
					Could take {preventDateBreaks(formatList(formatDateRuns(openDates)))}
				</Text>
				{Boolean(holidayLabel) && <Text className="text-sm">{formatHolidayHistory(item)}</Text>}
			</ListRow>
			<DecisionButtons
				decision={decision}
				entries={[request]}
				description={`${member.displayName}, ${period}`}
				isOnCard
			/>
			{decision.shortage && <ShortageAlert {...decision.shortage} />}
		</>
	);
}

/** The pending requests that leave a day of `month` open, in the order of the server. */
export default function BlockingRequests({ blockingRequests, month, onDecided }) {
	const items = blockingRequests.filter(({ openDates }) =>
		openDates.some((date) => getMonthOfDate(date) === month.month),
	);
	if (items.length === 0) {
		return null;
	}
	const hasRotation = items.filter(({ holidayLabel }) => holidayLabel).length > 1;
	return (
		<View className="py-1.5">
			<Section title="Requests that leave a day open">
				<Text variant="caption">
					{hasRotation && 'Whoever is next in turn for a holiday comes first. '}Your decision is
					saved at once.
				</Text>
				<RowGroup>
					{items.map((item) => (
						<RequestRow key={item.request.id} item={item} month={month} onDecided={onDecided} />
					))}
				</RowGroup>
			</Section>
		</View>
	);
}
