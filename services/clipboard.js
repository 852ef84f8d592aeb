import { setStringAsync } from 'expo-clipboard';

import { showErrorToast, showToast } from '@/state/toasts';

export const copyLink = (url) =>
	setStringAsync(url).then(() => showToast('Link copied'), showErrorToast);
