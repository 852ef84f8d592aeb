import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { TimePickerRow } from '@/components/ui/time-picker';
import { useReminderSettings } from '@/hooks/reminders';

export default function ReminderSection() {
	const [settings, saveSettings] = useReminderSettings();
	return (
		settings && (
			<Section
				title="Reminders"
				hint="This phone reminds you even while Evencall is closed, from the schedule that it last synced."
			>
				<RowGroup>
					<SwitchRow
						title="Remind me"
						subtitle="The day before a call or block"
						value={settings.isEnabled}
						onChange={(isEnabled) => saveSettings({ ...settings, isEnabled })}
					/>
					{settings.isEnabled && (
						<TimePickerRow
							title="Reminder time"
							value={settings.time}
							onChange={(time) => saveSettings({ ...settings, time })}
						/>
					)}
				</RowGroup>
			</Section>
		)
	);
}
