import BellOff from 'lucide-react-native/icons/bell-off';

import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useIsOnline } from '@/hooks/connectivity';
import { useNoticePermission, useSetNoticeSwitch } from '@/hooks/noticeSettings';

const KIND_SWITCHES = [
	{ name: 'my_calls', title: 'My calls', subtitle: 'You gain or lose a call, or its hours move' },
	{ name: 'month_completed', title: 'Month is final', subtitle: 'A month is marked complete' },
	{ name: 'month_unlocked', title: 'Month is unlocked', subtitle: 'A final month may change' },
	{ name: 'cover_needed', title: 'Calls need cover', subtitle: 'In groups that you schedule' },
	{ name: 'swaps', title: 'Swaps', subtitle: 'Requests, approvals and results' },
	{ name: 'time_off', title: 'Time Out', subtitle: 'Requests, decisions and deadlines' },
	{ name: 'membership', title: 'Membership', subtitle: 'Your role or access changes' },
	{ name: 'messages', title: 'Messages', subtitle: 'Never shows the sender or text' },
];

function NoticeSwitchRow({ name, title, subtitle, settings }) {
	const isOnline = useIsOnline();
	const { mutate, isPending, variables: pendingValue } = useSetNoticeSwitch(name);
	return (
		<SwitchRow
			title={title}
			subtitle={subtitle}
			value={isPending ? pendingValue : !settings.disabledSwitches.includes(name)}
			disabled={!isOnline}
			onChange={(isEnabled) => mutate(isEnabled)}
		/>
	);
}

function NoticeKindsRow({ settings }) {
	const title = 'Notify me about';
	const kindCount = KIND_SWITCHES.length;
	const enabledCount = KIND_SWITCHES.filter(
		({ name }) => !settings.disabledSwitches.includes(name),
	).length;
	const renderSheet = (closeSheet) => (
		<Sheet title={title} onClose={closeSheet}>
			<ScrollContent className="pt-0">
				<RowGroup>
					{KIND_SWITCHES.map((definition) => (
						<NoticeSwitchRow key={definition.name} {...definition} settings={settings} />
					))}
				</RowGroup>
			</ScrollContent>
		</Sheet>
	);
	return (
		<PickerRow
			title={title}
			valueLabel={
				enabledCount === kindCount ? 'Everything' : `${enabledCount} of ${kindCount} kinds`
			}
			renderSheet={renderSheet}
		/>
	);
}

export default function NoticeSwitches({ settings }) {
	const { isDenied, requestPermission } = useNoticePermission();
	return (
		<Section
			title="Notifications"
			hint="Notifications can be late while Evencall is closed. E-mail about your calls, Time Out and access is sent at once."
		>
			<RowGroup>
				{isDenied && (
					<ListRow
						title="Turn on notifications"
						subtitle="They are off in this phone’s settings"
						titleClassName="text-warning"
						leading={<Icon as={BellOff} color="warning" size={22} />}
						hasChevron
						onPress={requestPermission}
					/>
				)}
				<NoticeKindsRow settings={settings} />
				{settings.emailAddress ? (
					<NoticeSwitchRow
						name="email"
						title="Also by e-mail"
						subtitle={settings.emailAddress}
						settings={settings}
					/>
				) : (
					<ListRow
						title="E-mail is unavailable"
						subtitle="Your organization hasn’t verified your address. Ask your IT department."
					/>
				)}
			</RowGroup>
		</Section>
	);
}
