import QrCode from 'lucide-react-native/icons/qr-code';
import Scale from 'lucide-react-native/icons/scale';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { Image, View } from 'react-native';

import logo from '@/assets/logo.png';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Text } from '@/components/ui/text';
import { useSignIn } from '@/hooks/signIn';
import { formatApiError } from '@/lib/errors';

const FEATURES = [
	{ icon: WandSparkles, label: 'Fill a month in one tap' },
	{ icon: Scale, label: 'Share weekends and holidays evenly' },
	{ icon: QrCode, label: 'Show anyone who is on call now' },
];

export default function SignInScreen() {
	const { beginSignIn, isPending, error } = useSignIn();
	return (
		<Screen hasBottomInset>
			<ScrollContent className="justify-center gap-4 px-7 pb-20">
				<Image source={logo} aria-hidden style={{ width: 76, height: 76 }} />
				<View className="mb-5 mt-1.5 gap-1">
					<Text variant="title" role="heading" className="text-3xl">
						Evencall
					</Text>
					<Text className="text-lg text-muted">Fair call schedules for physician groups.</Text>
				</View>
				{FEATURES.map(({ icon, label }) => (
					<View key={label} className="flex-row items-center gap-3">
						<View className="h-10 w-10 items-center justify-center rounded-full bg-card">
							<Icon as={icon} color="tint" />
						</View>
						<Text className="flex-1">{label}</Text>
					</View>
				))}
			</ScrollContent>
			<View className="gap-3 px-4 pb-5">
				{error && <Callout variant="error" message={formatApiError(error)} />}
				<Button
					label={error ? 'Try again' : 'Continue with Microsoft organization account'}
					className="px-2"
					isLoading={isPending}
					onPress={beginSignIn}
				/>
				<Text variant="caption" className="text-center">
					Use your hospital or practice account.
				</Text>
			</View>
		</Screen>
	);
}
