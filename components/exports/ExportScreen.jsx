import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import { ActionMenu } from '@/components/ui/action-menu';
import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { POLLING_DELAY_MESSAGE } from '@/constants/feeds';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import MonthPdfSheet from './MonthPdfSheet';
import PosterRow from './PosterRow';
import SpreadsheetSheet from './SpreadsheetSheet';
import SubscriptionSheet from './SubscriptionSheet';

function SheetRow({ icon, renderSheet, ...rowProps }) {
	const [isOpen, setIsOpen] = useState(false);
	return (
		<>
			<ListRow
				leading={<IconCircle icon={icon} />}
				hasChevron
				onPress={() => setIsOpen(true)}
				{...rowProps}
			/>
			{isOpen && renderSheet(() => setIsOpen(false))}
		</>
	);
}

function SubscriptionRow() {
	const { group } = useCurrentGroup();
	const [sheetProps, setSheetProps] = useState(null);
	const title = 'Add to your calendar';
	const actions = [
		{
			label: 'My call',
			description: 'Your days in all of your groups',
			icon: Stethoscope,
			onPress: () => setSheetProps({}),
		},
		{
			label: 'Everyone’s call',
			description: group.name,
			icon: Users,
			onPress: () => setSheetProps({ group }),
		},
	];
	return (
		<>
			<SheetRow
				icon={CalendarPlus}
				title={title}
				subtitle="Your call, or everyone’s"
				renderSheet={(closeMenu) => (
					<ActionMenu title={title} actions={actions} onClose={closeMenu} />
				)}
			/>
			{sheetProps && <SubscriptionSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
		</>
	);
}

export default function ExportScreen() {
	return (
		<GroupScreen title="Print and export" backHref="/more">
			<ScrollContent>
				<Section title="Subscribe" hint={POLLING_DELAY_MESSAGE}>
					<RowGroup>
						<SubscriptionRow />
					</RowGroup>
				</Section>
				<Section title="Print">
					<RowGroup>
						<SheetRow
							icon={CalendarDays}
							title="Month on one page"
							subtitle="A PDF for the wall"
							renderSheet={(closeSheet) => <MonthPdfSheet onClose={closeSheet} />}
						/>
						<PosterRow />
					</RowGroup>
				</Section>
				<Section title="Export">
					<RowGroup>
						<SheetRow
							icon={FileSpreadsheet}
							title="Spreadsheet"
							subtitle="Excel with tallies, or CSV"
							renderSheet={(closeSheet) => <SpreadsheetSheet onClose={closeSheet} />}
						/>
						<ListRow
							title="Call report"
							subtitle="Calls and hours, for stipends"
							leading={<IconCircle icon={ClipboardList} />}
							hasChevron
							onPress={() => router.push('/more/report')}
						/>
					</RowGroup>
				</Section>
			</ScrollContent>
		</GroupScreen>
	);
}
