import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { DatePickerRow } from '@/components/ui/date-picker';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useSettingsPreview } from '@/hooks/groups';
import { formatEffect, formatEffectDates, listPreviewWarnings } from '@/lib/settingsChanges';

function EffectList({ preview }) {
	const effects = preview?.effects ?? [];
	const warnings = preview ? listPreviewWarnings(preview) : [];
	const hasMovedHours = effects.some(({ kind }) => kind === 'hours_changed');
	return (
		<>
			{warnings.length > 0 && <Callout variant="warning" message={warnings.join(' ')} />}
			<Section
				title="What it changes"
				hint={hasMovedHours && 'Members with an account are notified if their hours move.'}
			>
				<RowGroup>
					{effects.map((effect) => (
						<ListRow
							key={effect.kind}
							title={formatEffect(effect)}
							subtitle={formatEffectDates(effect)}
							titleClassName={effect.kind === 'call_removed' && 'text-destructive'}
						/>
					))}
					{effects.length === 0 && (
						<ListRow
							title="No assigned call changes"
							leading={<Icon as={CircleCheck} color="success" />}
						/>
					)}
				</RowGroup>
			</Section>
		</>
	);
}

/** Previews `change` from a date. `onConfirm` receives `{ effectiveDate, previewHash }`. */
export default function SettingsReviewSheet({ change, onConfirm, onClose }) {
	// Null is the server's default date.
	const [effectiveDate, setEffectiveDate] = useState(null);
	const query = useSettingsPreview({ ...change, effectiveDate });
	const footer = (
		<Button
			label="Confirm change"
			requiresNetwork
			disabled={!query.isSuccess}
			onPress={() => onConfirm({ effectiveDate, previewHash: query.data.previewHash })}
		/>
	);

	return (
		<Sheet title="When does it start?" isFullHeight footer={footer} onClose={onClose}>
			<ScrollContent>
				<Section hint="Earlier days keep their settings. You can pick any date, even a past one.">
					<RowGroup>
						<DatePickerRow
							title="Starts"
							placeholder={query.isSuccess ? 'From the beginning' : '…'}
							value={effectiveDate ?? query.data?.preview?.effectiveDate}
							onChange={setEffectiveDate}
						/>
					</RowGroup>
				</Section>
				<QueryView query={query} skeleton={<ListSkeleton rowCount={2} className="" />}>
					{({ preview }) => <EffectList preview={preview} />}
				</QueryView>
			</ScrollContent>
		</Sheet>
	);
}
