import './preview.css';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { fileService } from './fileService';
import { imageService } from './imageService';
import { pushService } from './pushService';
import { spreadsheetPicker } from './spreadsheetPicker';

/** Browser replacements for `phoneServices`. */
export const previewServices = {
	createWebSocket: (url) => new WebSocket(url),
	fileService,
	imageService,
	pushService,
	secretStore: AsyncStorage,
	signInBrowser: {
		getRedirectUri: () => `${window.location.origin}/sign-in`,
		openSignInPage: async (authorizationUrl) => window.location.assign(authorizationUrl),
	},
	spreadsheetPicker,
};
