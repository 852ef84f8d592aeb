import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';
import { preventDateBreaks } from '@/lib/text';

import { Icon } from './icon';
import { Text } from './text';

/**
 * A row of a RowGroup or CardList. `children` appear below the subtitle. `trailing` is part of the
 * row's touch target; `action` is a separate control beside it, such as an OverflowMenu.
 */
export function ListRow({
	title,
	subtitle,
	leading,
	trailing,
	action,
	hasChevron = false,
	titleClassName,
	className,
	children,
	...pressableProps
}) {
	const Container = pressableProps.onPress ? Pressable : View;
	return (
		<View className="flex-row items-center">
			<Container
				role={pressableProps.onPress ? 'button' : undefined}
				className={mergeClassNames(
					'min-h-[60px] flex-1 flex-row items-center gap-3 px-3.5 py-2',
					pressableProps.onPress && 'active:opacity-60',
					pressableProps.disabled && 'opacity-40',
					action && 'pr-0',
					className,
				)}
				{...pressableProps}
			>
				{leading}
				<View className="flex-1">
					<Text variant="label" className={titleClassName}>
						{title}
					</Text>
					{Boolean(subtitle) && <Text variant="caption">{preventDateBreaks(subtitle)}</Text>}
					{children}
				</View>
				{trailing}
				{hasChevron && <Icon as={ChevronRight} color="muted" size={18} />}
			</Container>
			{action}
		</View>
	);
}
