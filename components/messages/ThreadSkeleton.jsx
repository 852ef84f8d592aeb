import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

function ReceivedSkeleton({ className }) {
	return (
		<View className="flex-row items-end gap-2">
			<Skeleton className="h-8 w-8 rounded-full bg-card" />
			<Skeleton className={['rounded-[20px] bg-card', className]} />
		</View>
	);
}

export default function ThreadSkeleton() {
	return (
		<View
			accessible
			role="progressbar"
			aria-label="Loading"
			className="flex-1 justify-end gap-5 overflow-hidden p-4"
		>
			<ReceivedSkeleton className="h-[60px] w-2/3" />
			<Skeleton className="h-10 w-1/2 self-end rounded-[20px]" />
			<ReceivedSkeleton className="h-10 w-2/5" />
			<ReceivedSkeleton className="h-20 w-3/5" />
			<Skeleton className="h-[60px] w-2/3 self-end rounded-[20px]" />
			<Skeleton className="h-11 rounded-full bg-card" />
		</View>
	);
}
