import { Switch } from 'react-native';

import { usePalette } from '@/context/PaletteProvider';

import { ListRow } from './list-row';

export function SwitchRow({ title, subtitle, leading, value, onChange, disabled }) {
	const palette = usePalette();
	const toggle = (
		<Switch
			// Switch does not translate `aria-label` for the native control.
			accessibilityLabel={title}
			value={value}
			onValueChange={onChange}
			disabled={disabled}
			trackColor={{ false: palette.outline, true: palette.brand }}
			thumbColor={palette.primaryForeground}
			activeThumbColor={palette.primaryForeground}
		/>
	);
	return (
		<ListRow
			title={title}
			subtitle={subtitle}
			leading={leading}
			trailing={toggle}
			aria-disabled={disabled}
			className={disabled && 'opacity-40'}
		/>
	);
}
