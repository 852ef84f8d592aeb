import * as AlertDialog from '@rn-primitives/alert-dialog';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { Pressable, ScrollView, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { RowGroup } from './card';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { ListRow } from './list-row';
import { Overlay } from './overlay-root';
import { Text } from './text';

const MAX_HEIGHT_RATIO = 0.65;

/** A menu of `actions` (`{ label, description, icon, isDestructive, onPress }`), open while rendered. */
export function ActionMenu({ title, actions, onClose }) {
	const insets = useSafeAreaInsets();
	const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;

	function renderAction({ label, description, icon, isDestructive, onPress }) {
		return (
			<ListRow
				key={label}
				title={label}
				subtitle={description}
				className="min-h-[52px]"
				titleClassName={isDestructive && 'text-destructive'}
				leading={icon && <Icon as={icon} color={isDestructive ? 'destructive' : 'tint'} />}
				onPress={() => {
					onClose();
					onPress();
				}}
			/>
		);
	}

	return (
		<Overlay onClose={onClose}>
			<View className="flex-1 justify-end">
				<Pressable
					accessible={false}
					tabIndex={-1}
					className="pointer-events-auto absolute inset-0 bg-black/40"
					onPress={() => onClose()}
				/>
				<AlertDialog.Root open onOpenChange={() => onClose()}>
					<AlertDialog.Content aria-modal>
						<View
							className="gap-3 rounded-t-3xl bg-background p-4"
							style={{ paddingBottom: insets.bottom + 12 }}
						>
							<AlertDialog.Title asChild>
								<Text variant="header" numberOfLines={2} className="text-center">
									{title}
								</Text>
							</AlertDialog.Title>
							<ScrollView style={{ maxHeight }}>
								<RowGroup>{actions.map(renderAction)}</RowGroup>
							</ScrollView>
							<Button label="Cancel" variant="secondary" onPress={() => onClose()} />
						</View>
					</AlertDialog.Content>
				</AlertDialog.Root>
			</View>
		</Overlay>
	);
}

/** The three-dot button of a row. Falsy entries of `actions` are left out; with none it is absent. */
export function OverflowMenu({ title, actions }) {
	const [isOpen, setIsOpen] = useState(false);
	const availableActions = actions.filter(Boolean);
	if (availableActions.length === 0) {
		return <View className="w-3.5" />;
	}
	return (
		<>
			<IconButton
				icon={EllipsisVertical}
				label={`Actions for ${title}`}
				color="muted"
				size={20}
				requiresNetwork
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<ActionMenu title={title} actions={availableActions} onClose={() => setIsOpen(false)} />
			)}
		</>
	);
}
