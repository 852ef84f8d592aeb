import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { useCloseOnPermissionLoss } from '@/hooks/permissionLoss';
import { formatApiError } from '@/lib/errors';

import { Callout } from './callout';
import { DiscardAlert } from './discard-alert';
import { IconButton } from './icon-button';
import { ScrollContent } from './scroll-content';
import { Sheet } from './sheet';

export const SAVE_CANCELLED = Symbol('saveCancelled');

export function SaveButton({ label = 'Save', ...props }) {
	return (
		<IconButton
			icon={Check}
			label={label}
			color="primaryForeground"
			size={18}
			circleClassName="bg-primary"
			requiresNetwork
			{...props}
		/>
	);
}

/**
 * A Sheet for a `useSchemaForm` form. It closes when `onSubmit(values)` resolves, unless to
 * SAVE_CANCELLED. A rejection keeps the input and shows the error. Closing with unsaved changes
 * asks first.
 */
export function EditorSheet({
	form,
	permission,
	submitLabel,
	onSubmit,
	onClose,
	children,
	...sheetProps
}) {
	const { isDirty, isSubmitting } = useFormState({ control: form.control });
	const [submitError, setSubmitError] = useState(null);
	const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

	useCloseOnPermissionLoss(permission, onClose);

	const submitForm = form.handleSubmit(async (values) => {
		setSubmitError(null);
		try {
			if ((await onSubmit(values)) !== SAVE_CANCELLED) {
				onClose();
			}
		} catch (error) {
			setSubmitError(error);
		}
	});

	return (
		<Sheet
			action={<SaveButton label={submitLabel} isLoading={isSubmitting} onPress={submitForm} />}
			onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
			{...sheetProps}
		>
			{submitError && (
				<Callout variant="error" message={formatApiError(submitError)} className="mx-4 my-2" />
			)}
			<ScrollContent>{children}</ScrollContent>
			{isConfirmingDiscard && (
				<DiscardAlert onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
			)}
		</Sheet>
	);
}
