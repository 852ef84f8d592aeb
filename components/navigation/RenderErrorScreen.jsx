import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { OverlayRoot } from '@/components/ui/overlay-root';
import PaletteProvider from '@/context/PaletteProvider';

/** Replaces the root layout after an error during rendering, which would otherwise close the app. */
export default function RenderErrorScreen({ retry }) {
	return (
		<PaletteProvider>
			<OverlayRoot>
				<View className="flex-1 bg-background">
					<EmptyState
						icon={CircleAlert}
						title="Something went wrong"
						message="Everything you saved is safe. Your group’s public link still shows who is on call."
					>
						<Button label="Reload Evencall" onPress={retry} />
					</EmptyState>
				</View>
			</OverlayRoot>
		</PaletteProvider>
	);
}
