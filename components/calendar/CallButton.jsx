import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/lib/toasts';

/** Dials `member`, which needs no data connection. Absent if they have no phone number. */
export default function CallButton({ member, className }) {
	if (!member?.phoneUri) {
		return null;
	}
	const dialNumber = () =>
		Linking.openURL(member.phoneUri).catch(() =>
			showToast(`This device can’t place calls. The number is ${member.phoneNumber}.`, 'info'),
		);
	return (
		<IconButton
			icon={Phone}
			label={`Call ${member.displayName}`}
			color="success"
			size={20}
			circleClassName="h-10 w-10 bg-background"
			className={className}
			onPress={dialNumber}
		/>
	);
}
