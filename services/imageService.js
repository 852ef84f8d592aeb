import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { captureRef } from 'react-native-view-shot';

import { shareCacheFile, writeCacheFile } from './fileService';

const FILE_NAME = 'who-is-on-call.png';

/** Returns the URI of a PNG file in the cache, under a name that recipients can recognize. */
async function captureView(view) {
	const content = await captureRef(view, { format: 'png', result: 'base64' });
	return writeCacheFile(FILE_NAME, content, { encoding: 'base64' });
}

export const imageService = {
	async shareImage(view) {
		await shareCacheFile(await captureView(view));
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
