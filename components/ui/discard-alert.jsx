import { ConfirmationAlert } from './confirmation-alert';

/** Asks before unsaved input is discarded. */
export function DiscardAlert({ onConfirm, onClose }) {
	return (
		<ConfirmationAlert
			title="Discard changes?"
			message="What you entered here has not been saved."
			confirmLabel="Discard"
			cancelLabel="Keep editing"
			isDestructive
			onConfirm={onConfirm}
			onClose={onClose}
		/>
	);
}
