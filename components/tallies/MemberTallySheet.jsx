import { View } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { Card, RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { formatAmount, roundAmount } from '@/lib/tallies';
import { formatCount } from '@/lib/text';

import HolidayTallyRow from './HolidayTallyRow';
import WeekdayChart from './WeekdayChart';

function CountCard({ label, count, fairShare, note }) {
	return (
		<Card accessible className="flex-1">
			<Text variant="section">{label}</Text>
			<Text variant="title" className="text-2xl">
				{roundAmount(count)}
			</Text>
			<Text variant="caption">Fair share {fairShare.toFixed(1)}</Text>
			{note && <Text variant="caption">{note}</Text>}
		</Card>
	);
}

export default function MemberTallySheet({
	row,
	unit,
	threshold,
	holidays,
	subtitle,
	query,
	onClose,
}) {
	const { getMember, hasPermission } = useCurrentGroup();
	const member = getMember(row.memberId);
	const isEditable = hasPermission('edit_schedule') && !member.isRemoved;

	return (
		<Sheet
			title={member.displayName}
			subtitle={subtitle}
			query={query}
			isFullHeight
			onClose={onClose}
		>
			<ScrollContent>
				{row.isAboveFairShare && <Callout variant="warning" message={`This is ${threshold}.`} />}
				<View className="flex-row gap-2">
					<CountCard
						label={unit === 'point' ? 'Points' : 'Calls'}
						count={row.points}
						fairShare={row.fairShare}
						note={unit === 'point' && `From ${formatAmount(row.callCount, 'call')}`}
					/>
					<CountCard
						label="Weekend days"
						count={row.weekendCount}
						fairShare={row.weekendFairShare}
					/>
				</View>
				<Section title="Calls by weekday">
					<WeekdayChart callCounts={row.weekdayCounts} color={member.color} />
				</Section>
				{holidays.length > 0 && (
					<Section
						title="Holidays, including earlier years"
						hint={
							isEditable &&
							'Tap a pencil to enter the year last worked before Evencall. Auto-fill uses it to rotate the holiday.'
						}
					>
						<RowGroup>
							{holidays.map((holiday) => (
								<HolidayTallyRow
									key={holiday.key}
									memberId={member.id}
									holiday={holiday}
									tally={row.holidays[holiday.key]}
									isEditable={isEditable}
								/>
							))}
						</RowGroup>
					</Section>
				)}
				<Section title="Out days">
					<RowGroup>
						{Object.entries(row.outDayCountsByType).map(([type, dayCount]) => (
							<ListRow
								key={type}
								title={TIME_OFF_TYPES[type].label}
								leading={<Icon as={TIME_OFF_TYPES[type].icon} color="tint" />}
								trailing={<Text variant="description">{formatCount(dayCount, 'day')}</Text>}
							/>
						))}
					</RowGroup>
				</Section>
			</ScrollContent>
		</Sheet>
	);
}
