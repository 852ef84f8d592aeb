import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import GroupScreen from '@/components/groups/GroupScreen';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { YearStepper } from '@/components/ui/year-stepper';
import { useCurrentTallyYear, useTallies } from '@/hooks/tallies';

import YearTallies from './YearTallies';

const openExport = () => router.navigate('/more/export', { withAnchor: true });

export default function TalliesScreen() {
	const currentYear = useCurrentTallyYear();
	// Null follows the current year, also when the screen stays open into the next one.
	const [pickedYear, setPickedYear] = useState(null);
	const year = pickedYear ?? currentYear;
	const [tableId, setTableId] = useState(null);
	const talliesQuery = useTallies(year);

	return (
		<GroupScreen
			title="Tallies"
			action={<IconButton icon={Share} label="Export tallies" onPress={openExport} />}
			query={talliesQuery}
		>
			<View className="px-4">
				<YearStepper
					value={year}
					onChange={(value) => setPickedYear(value === currentYear ? null : value)}
				/>
			</View>
			<QueryView query={talliesQuery}>
				{() => <YearTallies query={talliesQuery} tableId={tableId} onTableChange={setTableId} />}
			</QueryView>
		</GroupScreen>
	);
}
