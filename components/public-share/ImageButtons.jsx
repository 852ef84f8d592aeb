import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { useServices } from '@/context/ServicesContext';
import { showToast } from '@/state/toasts';

/** Shares or saves an image of the view in `viewRef`. Neither needs the network. */
export default function ImageButtons({ viewRef }) {
	const { imageService } = useServices();
	const sharing = useMutation({
		mutationFn: () => imageService.shareImage(viewRef.current),
		onError: () => showToast('The image couldn’t be shared. Try again.', 'error'),
	});
	const saving = useMutation({
		mutationFn: () => imageService.saveImage(viewRef.current),
		onSuccess: (isSaved) => isSaved && showToast('Saved to your photos'),
		onError: () => showToast('The image couldn’t be saved. Try Share instead.', 'error'),
	});
	const isPermissionDenied = saving.data === false;
	return (
		<View className="flex-row gap-2">
			<Button
				label="Share"
				icon={Share}
				className="flex-1"
				isLoading={sharing.isPending}
				onPress={() => sharing.mutate()}
			/>
			<Button
				label="Save image"
				icon={Download}
				variant="secondary"
				className="flex-1"
				isLoading={saving.isPending}
				onPress={() => saving.mutate()}
			/>
			{isPermissionDenied && (
				<ConfirmationAlert
					title="The image wasn’t saved"
					message="Allow Evencall to add photos in your phone’s settings, or use Share instead."
					confirmLabel="Open settings"
					onConfirm={openSettings}
					onClose={saving.reset}
				/>
			)}
		</View>
	);
}
