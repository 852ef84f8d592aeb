import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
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

export default function ExportScreen() {
	const { group } = useCurrentGroup();
	return (
		<GroupScreen title="Print and export" backHref="/more">
			<ScrollContent>
				<Section title="Add to your calendar" hint={POLLING_DELAY_MESSAGE}>
					<RowGroup>
						<SheetRow
							icon={Stethoscope}
							title="My call"
							subtitle="Your days in all of your groups"
							renderSheet={(closeSheet) => <SubscriptionSheet onClose={closeSheet} />}
						/>
						<SheetRow
							icon={Users}
							title="Everyone’s call"
							subtitle={group.name}
							renderSheet={(closeSheet) => <SubscriptionSheet group={group} onClose={closeSheet} />}
						/>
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
