import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

const FILE_NAME = 'who-is-on-call.png';

/** Returns the URI of a PNG file in the cache, under a name that recipients can recognize. */
async function captureView(view) {
	const file = new File(Paths.cache, FILE_NAME);
	file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
	return file.uri;
}

export const imageService = {
	async shareImage(view) {
		await shareAsync(await captureView(view), { mimeType: 'image/png', UTI: 'public.png' });
	},

	/** Resolves with false if the user denies permission to add photos. */
	async saveImage(view) {
		// Write-only, with no granular read permission: Expo Go on Android throws if asked for one.
		const { granted } = await requestPermissionsAsync(true, []);
		if (granted) {
			await Asset.create(await captureView(view));
		}
		return granted;
	},
};
