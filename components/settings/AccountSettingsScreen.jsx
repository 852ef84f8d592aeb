import { useSelector } from '@legendapp/state/react';

import DataDeletionSection from '@/components/account/DataDeletionSection';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useAccount } from '@/hooks/account';
import { useNoticeSettings } from '@/hooks/noticeSettings';
import { choices$ } from '@/state/choices';

import AccountSection from './AccountSection';
import NoticeSwitches from './NoticeSwitches';
import ReminderSection from './ReminderSection';

const APPEARANCE_OPTIONS = [
	{ value: 'system', label: 'Automatic' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

export default function AccountSettingsScreen() {
	const isInsideTabs = Boolean(useCurrentGroup());
	const accountQuery = useAccount();
	const settingsQuery = useNoticeSettings();
	const appearance = useSelector(choices$.appearance);
	return (
		<Screen
			title="Settings"
			backHref={isInsideTabs ? '/more' : '/groups'}
			query={settingsQuery}
			hasBottomInset={!isInsideTabs}
		>
			<ScrollContent
				onRefresh={() => Promise.all([accountQuery.refetch(), settingsQuery.refetch()])}
			>
				<AccountSection account={accountQuery.data} />
				<QueryView query={settingsQuery} skeleton={<ListSkeleton rowCount={6} className="pt-6" />}>
					{(settings) => <NoticeSwitches settings={settings} />}
				</QueryView>
				<ReminderSection />
				<Section title="Appearance">
					<SegmentedControl
						label="Appearance"
						options={APPEARANCE_OPTIONS}
						value={appearance}
						onChange={(value) => choices$.appearance.set(value)}
					/>
				</Section>
				<DataDeletionSection />
			</ScrollContent>
		</Screen>
	);
}
