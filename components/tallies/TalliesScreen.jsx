import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';

import GroupScreen from '@/components/groups/GroupScreen';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { YearStepper } from '@/components/ui/year-stepper';
import { useCurrentYear } from '@/hooks/currentYear';
import { useTallies } from '@/hooks/tallies';

import YearTallies from './YearTallies';

const openExport = () => router.navigate('/more/export', { withAnchor: true });

export default function TalliesScreen() {
	const [year, setYear] = useState(useCurrentYear());
	const [positionId, setPositionId] = useState(null);
	const talliesQuery = useTallies(year);

	return (
		<GroupScreen
			title="Tallies"
			action={<IconButton icon={Share} label="Export tallies" onPress={openExport} />}
			query={talliesQuery}
		>
			<View className="px-4">
				<YearStepper value={year} onChange={setYear} />
			</View>
			<QueryView query={talliesQuery}>
				{() => (
					<YearTallies
						query={talliesQuery}
						positionId={positionId}
						onPositionChange={setPositionId}
					/>
				)}
			</QueryView>
		</GroupScreen>
	);
}
