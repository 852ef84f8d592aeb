import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';

const QR_CODE_SIZE = 196;

/** `ref` receives the view to capture, which is opaque and has square corners. */
export default function QrCodeCard({ url, caption, ref }) {
	return (
		<View className="overflow-hidden rounded-xl">
			<View ref={ref} collapsable={false} className="items-center bg-card px-4 pb-6 pt-5">
				<Text variant="title" className="text-center">
					Who is on call?
				</Text>
				<Text variant="description" className="mt-0.5 text-center">
					{caption}
				</Text>
				<View
					accessible
					role="img"
					aria-label="QR code of the public schedule"
					className="my-3.5 rounded-2xl bg-white p-6"
				>
					<QRCode value={url} size={QR_CODE_SIZE} />
				</View>
				<Text variant="caption" className="text-center">
					Scan with a phone camera. No app needed.
				</Text>
			</View>
		</View>
	);
}

export function QrCodeSkeleton() {
	return (
		<View accessible role="progressbar" aria-label="Loading" className="gap-3 p-4">
			<View className="items-center gap-3 rounded-xl bg-card py-6">
				<Skeleton className="h-5 w-40" />
				<Skeleton className="h-4 w-56" />
				<Skeleton className="h-[244px] w-[244px] rounded-2xl" />
				<Skeleton className="h-4 w-60" />
			</View>
			<Skeleton className="h-11 rounded-xl bg-card" />
		</View>
	);
}
