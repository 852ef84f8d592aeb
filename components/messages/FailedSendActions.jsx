import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useSendMessage } from '@/hooks/messageSending';
import { removeUnsentMessage } from '@/state/messages';

export default function FailedSendActions({ message }) {
	const sendMessage = useSendMessage();
	const [isDiscarding, setIsDiscarding] = useState(false);
	return (
		<View className="-mr-2 ml-12 flex-row flex-wrap items-center justify-end">
			<Text variant="caption" className="mt-1 w-full pr-3 text-right">
				{message.errorText}
			</Text>
			<Icon as={CircleAlert} color="destructive" size={14} />
			<Text className="ml-1 mr-2 text-sm text-destructive">Not sent</Text>
			<Button label="Discard" variant="link" onPress={() => setIsDiscarding(true)} />
			<Button label="Resend" variant="link" requiresNetwork onPress={() => sendMessage(message)} />
			{isDiscarding && (
				<ConfirmationAlert
					title="Discard this message?"
					message="It wasn’t sent, and its text will be lost."
					confirmLabel="Discard message"
					isDestructive
					onConfirm={() => removeUnsentMessage(message)}
					onClose={() => setIsDiscarding(false)}
				/>
			)}
		</View>
	);
}
