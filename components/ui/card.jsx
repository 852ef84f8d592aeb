import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

export function Card({ className, ...props }) {
	return <View className={mergeClassNames('rounded-xl bg-card p-3.5', className)} {...props} />;
}

export function Divider() {
	return <View className="mx-3.5 h-px bg-border" />;
}

/** A card of rows with a divider between them. */
export function RowGroup({ children, className, ...props }) {
	return (
		<View className={mergeClassNames('overflow-hidden rounded-xl bg-card', className)} {...props}>
			{Children.toArray(children).map((row, index) => (
				<Fragment key={row.key}>
					{index > 0 && <Divider />}
					{row}
				</Fragment>
			))}
		</View>
	);
}
