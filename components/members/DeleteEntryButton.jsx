import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';

/** Deletes a share or a leave after a confirmation. */
export default function DeleteEntryButton({ label, message, onDelete }) {
	const [isConfirming, setIsConfirming] = useState(false);
	return (
		<>
			<Button
				label={label}
				variant="destructive"
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmationAlert
					title={`${label}?`}
					message={message}
					confirmLabel="Delete"
					isDestructive
					onConfirm={onDelete}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
