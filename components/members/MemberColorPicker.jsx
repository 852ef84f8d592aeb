import { View } from 'react-native';

import { OptionPickerRow } from '@/components/ui/option-picker';
import { MEMBER_COLORS } from '@/constants/theme';

const COLOR_OPTIONS = Object.entries(MEMBER_COLORS).map(([color, { name }]) => ({
	value: color,
	label: name,
	leading: <View className="h-7 w-7 rounded-full" style={{ backgroundColor: color }} />,
}));

export default function MemberColorPicker({ value, onChange }) {
	return (
		<OptionPickerRow title="Color" options={COLOR_OPTIONS} value={value} onChange={onChange} />
	);
}
