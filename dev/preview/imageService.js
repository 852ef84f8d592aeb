import { captureRef } from 'react-native-view-shot';

import { downloadUrl } from './fileService';

async function downloadImage(view) {
	downloadUrl('who-is-on-call.png', await captureRef(view, { format: 'png', result: 'data-uri' }));
	return true;
}

export const imageService = { shareImage: downloadImage, saveImage: downloadImage };
