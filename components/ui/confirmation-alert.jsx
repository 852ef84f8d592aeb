import * as AlertDialog from '@rn-primitives/alert-dialog';
import { useMutation } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnPermissionLoss } from '@/hooks/permissionLoss';
import { formatApiError } from '@/lib/errors';

import { Button } from './button';
import { Callout } from './callout';
import { Overlay } from './overlay-root';
import { Text } from './text';

// With large text the message shrinks and scrolls, so that the buttons stay on screen.
const SHRINK_STYLE = { flexShrink: 1 };

/**
 * A dialog, open while it is rendered. It closes when `onConfirm()` resolves and shows the error if
 * it rejects. `children` appear below the message. `permission` works as in Sheet.
 */
export function ConfirmationAlert({
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isDestructive = false,
	permission,
	onConfirm,
	onClose,
	children,
}) {
	const insets = useSafeAreaInsets();
	const confirmation = useMutation({
		mutationFn: async () => onConfirm(),
		onSuccess: () => onClose(),
	});

	useCloseOnPermissionLoss(permission, onClose);

	return (
		<Overlay onClose={onClose}>
			<View
				className="flex-1 justify-center bg-black/50 px-6"
				style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
			>
				<AlertDialog.Root open style={SHRINK_STYLE} onOpenChange={() => onClose()}>
					<AlertDialog.Content aria-modal style={SHRINK_STYLE}>
						<View className="shrink gap-3 rounded-2xl border border-border bg-background p-5">
							<AlertDialog.Title asChild>
								<Text variant="header">{title}</Text>
							</AlertDialog.Title>
							<ScrollView tabIndex={0} className="max-h-72" contentContainerClassName="gap-3">
								<AlertDialog.Description asChild>
									<Text variant="description">{message}</Text>
								</AlertDialog.Description>
								{children}
							</ScrollView>
							{confirmation.isError && (
								<Callout variant="error" message={formatApiError(confirmation.error)} />
							)}
							<View className="mt-1 flex-row flex-wrap-reverse gap-2">
								<Button
									label={cancelLabel}
									variant="secondary"
									className="min-w-[45%] grow"
									onPress={() => onClose()}
								/>
								<Button
									label={confirmLabel}
									variant={isDestructive ? 'destructive' : 'primary'}
									className={[
										'min-h-12 min-w-[45%] grow',
										isDestructive && 'bg-destructive-surface',
									]}
									isLoading={confirmation.isPending}
									onPress={() => confirmation.mutate()}
								/>
							</View>
						</View>
					</AlertDialog.Content>
				</AlertDialog.Root>
			</View>
		</Overlay>
	);
}
