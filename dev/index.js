import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import AppRoot from '@/components/navigation/AppRoot';
import { defineNoticeTask } from '@/services/noticeDelivery';

// Some of the phone's modules throw when a browser evaluates them, so they are required lazily.
const platformServices =
	Platform.OS === 'web'
		? require('./preview/previewServices').previewServices
		: require('@/services/phoneServices').phoneServices;
const services = { ...platformServices, apiUrl: process.env.EXPO_PUBLIC_API_URL };

defineNoticeTask(services);
registerRootComponent(() => <AppRoot services={services} />);
