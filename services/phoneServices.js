import { fileService } from './fileService';
import { imageService } from './imageService';
import { pushService } from './pushService';
import { secretStore } from './secretStore';
import { signInBrowser } from './signInBrowser';
import { spreadsheetPicker } from './spreadsheetPicker';

/** The phone's capabilities. Code reads them through `useServices`, never by import. */
export const phoneServices = {
	createWebSocket: (url) => new WebSocket(url),
	fileService,
	imageService,
	pushService,
	secretStore,
	signInBrowser,
	spreadsheetPicker,
};
