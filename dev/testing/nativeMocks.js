import 'react-native-gesture-handler/jestSetup';
import './nativeStyles';

import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
	require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
	require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: 'America/Chicago' }] }));
jest.mock('expo-crypto', () => {
	const { createHash, randomUUID } = require('node:crypto');
	return {
		CryptoDigestAlgorithm: { SHA256: 'sha256' },
		CryptoEncoding: { BASE64: 'base64' },
		digestStringAsync: async (algorithm, text, { encoding }) =>
			createHash(algorithm).update(text).digest(encoding),
		randomUUID,
	};
});
