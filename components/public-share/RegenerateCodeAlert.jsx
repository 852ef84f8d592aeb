import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { showToast } from '@/state/toasts';

const MESSAGE =
	'The current link and every printed or shared copy of this QR code stop working at once and show “Schedule not found”. You will need to replace them.';

/** `note` is a further consequence. */
export default function RegenerateCodeAlert({ note, onRegenerate, onClose }) {
	async function regenerateCode() {
		await onRegenerate();
		showToast('New code ready. The old one no longer works.');
	}

	return (
		<ConfirmationAlert
			title="Regenerate the code?"
			message={note ? `${MESSAGE} ${note}` : MESSAGE}
			confirmLabel="Regenerate"
			isDestructive
			onConfirm={regenerateCode}
			onClose={onClose}
		/>
	);
}
