import { SwitchRow } from '@/components/ui/switch-row';

export default function CoveringRow({ value, onChange }) {
	return (
		<SwitchRow
			title="Covering provider"
			subtitle="Locum, temp or moonlighter"
			value={value}
			onChange={onChange}
		/>
	);
}
