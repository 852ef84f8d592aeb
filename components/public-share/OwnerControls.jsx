import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { PickerRow } from '@/components/ui/picker-row';
import { useRegeneratePublicLink } from '@/hooks/publicLink';
import { showToast } from '@/lib/toasts';

import CallInLineSheet from './CallInLineSheet';

export default function OwnerControls({ callInLine }) {
	const regeneration = useRegeneratePublicLink();
	const [isConfirming, setIsConfirming] = useState(false);

	async function regenerateLink() {
		await regeneration.mutateAsync();
		showToast('New code ready. The old one no longer works.');
	}

	return (
		<>
			<RowGroup>
				<PickerRow
					title="Call-in line"
					valueLabel={callInLine || 'Add a number'}
					renderSheet={(closeSheet) => (
						<CallInLineSheet callInLine={callInLine} onClose={closeSheet} />
					)}
				/>
			</RowGroup>
			<Button
				label="Regenerate"
				variant="destructive"
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmationAlert
					title="Regenerate the code?"
					message="The current link and every printed or shared copy of this QR code stop working at once and show “Schedule not found”. You will need to replace them."
					confirmLabel="Regenerate"
					isDestructive
					onConfirm={regenerateLink}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
