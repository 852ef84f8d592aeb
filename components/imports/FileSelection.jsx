import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import List from 'lucide-react-native/icons/list';
import Table from 'lucide-react-native/icons/table';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Footer } from '@/components/ui/footer';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { useServices } from '@/context/ServicesContext';
import { formatApiError } from '@/lib/errors';
import { showErrorToast } from '@/state/toasts';

const LAYOUTS = [
	{ icon: List, title: 'A list', subtitle: 'A date or a week in each row, and names' },
	{ icon: CalendarDays, title: 'A wall calendar', subtitle: 'Names under the days of each month' },
	{ icon: Table, title: 'A staff grid', subtitle: 'People, dates, and a task in each cell' },
	{ icon: FileSpreadsheet, title: 'Amion or QGenda', subtitle: 'A report or a calendar export' },
];

export default function FileSelection({ uploadRequest }) {
	const { spreadsheetPicker } = useServices();

	async function chooseFile() {
		const file = await spreadsheetPicker.pickFile();
		if (file) {
			uploadRequest.mutate(file);
		}
	}

	return (
		<>
			<ScrollContent className="gap-0 pb-2 pt-0">
				<EmptyState
					icon={FileUp}
					title="Bring your schedule in"
					message="Past years count toward tallies and holiday rotation. You check everything before it is saved."
				/>
				<Section
					title="What Evencall reads"
					hint="Excel, CSV or tab-separated, up to 10 MB and 100,000 rows. The file is deleted within an hour."
				>
					<RowGroup>
						{LAYOUTS.map(({ icon, ...texts }) => (
							<ListRow key={texts.title} leading={<IconCircle icon={icon} />} {...texts} />
						))}
					</RowGroup>
				</Section>
			</ScrollContent>
			<Footer>
				{uploadRequest.isError && (
					<Callout variant="error" message={formatApiError(uploadRequest.error)} />
				)}
				<Button
					label={uploadRequest.isPending ? 'Sending the file' : 'Choose a file'}
					requiresNetwork
					isLoading={uploadRequest.isPending}
					onPress={() => chooseFile().catch(showErrorToast)}
				/>
			</Footer>
		</>
	);
}
