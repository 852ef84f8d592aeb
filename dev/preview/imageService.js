import { captureRef } from 'react-native-view-shot';

async function downloadImage(view) {
	const link = document.createElement('a');
	link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
	link.download = 'who-is-on-call.png';
	link.click();
	return true;
}

export const imageService = { shareImage: downloadImage, saveImage: downloadImage };
