import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { OptionPickerSheet } from '@/components/ui/option-picker';
import { Text } from '@/components/ui/text';
import { MIN_YEAR } from '@/components/ui/year-stepper';
import { useCurrentYear } from '@/hooks/currentYear';
import { useSetPriorHoliday } from '@/hooks/tallies';
import { formatCount, joinParts } from '@/lib/text';
import { showErrorToast } from '@/state/toasts';

function PriorYearSheet({ holiday, ...pickerProps }) {
	const currentYear = useCurrentYear();
	const years = Array.from(
		{ length: currentYear - MIN_YEAR + 1 },
		(_, index) => currentYear - index,
	);
	const options = [
		{ value: null, label: 'Never' },
		...years.map((year) => ({ value: year, label: String(year) })),
	];
	return (
		<OptionPickerSheet
			title={`${holiday.label}: last worked before Evencall`}
			options={options}
			{...pickerProps}
		/>
	);
}

export default function HolidayTallyRow({ memberId, holiday, tally, isEditable }) {
	const [isEditing, setIsEditing] = useState(false);
	const update = useSetPriorHoliday();
	const savePriorYear = (year) =>
		update.mutateAsync({ memberId, holidayKey: holiday.key, year }).catch(showErrorToast);
	const editButton = (
		<IconButton
			icon={Pencil}
			label={`Set ${holiday.label} before Evencall`}
			size={18}
			requiresNetwork
			isLoading={update.isPending}
			onPress={() => setIsEditing(true)}
		/>
	);

	return (
		<>
			<ListRow
				title={holiday.label}
				subtitle={joinParts(
					tally.lastYear ? `Last in ${tally.lastYear}` : 'Never worked',
					tally.lastYear && tally.lastYear === tally.priorYear && 'before Evencall',
				)}
				trailing={
					tally.count > 0 && <Text variant="description">{formatCount(tally.count, 'time')}</Text>
				}
				action={isEditable && editButton}
			/>
			{isEditing && (
				<PriorYearSheet
					holiday={holiday}
					value={tally.priorYear}
					onChange={savePriorYear}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</>
	);
}
