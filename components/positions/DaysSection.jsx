import { DayPicker } from '@/components/ui/day-picker';
import { Section } from '@/components/ui/section';

export default function DaysSection({ title, hint, errorMessage, days, value, onChange }) {
	return (
		<Section title={title} hint={hint} errorMessage={errorMessage}>
			<DayPicker label={title} days={days} value={value} onChange={onChange} />
		</Section>
	);
}
