import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/state/toasts';

/** Dials the `phone` from describeTurn, which needs no data connection. Absent without one. */
export default function CallButton({ phone, className }) {
	if (!phone) {
		return null;
	}
	const dialNumber = () =>
		Linking.openURL(phone.uri).catch(() =>
			showToast(`This device can’t place calls. The number is ${phone.number}.`, 'info'),
		);
	return (
		<IconButton
			icon={Phone}
			label={`Call ${phone.label}`}
			color="success"
			size={20}
			circleClassName="h-10 w-10 bg-background"
			className={className}
			onPress={dialNumber}
		/>
	);
}
