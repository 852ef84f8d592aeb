import { registerRootComponent } from 'expo';

import AppRoot from '@/components/navigation/AppRoot';
import { defineNoticeTask } from '@/services/noticeDelivery';
import { phoneServices } from '@/services/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl?.startsWith('https://')) {
	throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl}; expected an https:// address`);
}
const services = { ...phoneServices, apiUrl };

defineNoticeTask(services);
registerRootComponent(() => <AppRoot services={services} />);
