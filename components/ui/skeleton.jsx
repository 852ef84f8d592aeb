import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { RowGroup } from './card';

export function Skeleton({ className }) {
	return <View className={mergeClassNames('rounded-md bg-border', className)} />;
}

export function ListSkeleton({ rowCount = 5, className = 'p-4' }) {
	return (
		<View accessible role="progressbar" aria-label="Loading" className={className}>
			<RowGroup>
				{Array.from({ length: rowCount }, (_, index) => (
					<View key={index} className="h-[60px] flex-row items-center gap-3 px-3.5">
						<Skeleton className="h-[38px] w-[38px] rounded-full" />
						<View className="flex-1 gap-2">
							<Skeleton className="h-3.5 w-1/2" />
							<Skeleton className="h-3 w-1/3" />
						</View>
					</View>
				))}
			</RowGroup>
		</View>
	);
}
