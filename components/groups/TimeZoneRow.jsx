import { OptionPickerSheet } from '@/components/ui/option-picker';
import { useGroupOptions } from '@/hooks/groups';
import { formatZoneCity } from '@/lib/settingsChanges';

import GroupOptionsRow from './GroupOptionsRow';

/** A phone can report an alias that the server accepts but does not list, such as Asia/Calcutta. */
function listOptions(timeZones, selectedName) {
	const options = timeZones.map(({ name, label, country }) => ({
		value: name,
		label,
		description: country,
	}));
	if (!selectedName || timeZones.some(({ name }) => name === selectedName)) {
		return options;
	}
	return [{ value: selectedName, label: formatZoneCity(selectedName) }, ...options];
}

export default function TimeZoneRow({ value, onChange, errorMessage }) {
	const options = listOptions(useGroupOptions().data?.timeZones ?? [], value);
	return (
		<GroupOptionsRow
			title="Time zone"
			valueLabel={options.find((option) => option.value === value)?.label ?? 'Choose'}
			errorMessage={errorMessage}
			renderSheet={(closeSheet) => (
				<OptionPickerSheet
					title="Time zone"
					options={options}
					value={value}
					onChange={onChange}
					onClose={closeSheet}
				/>
			)}
		/>
	);
}
