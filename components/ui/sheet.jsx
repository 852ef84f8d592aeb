import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnPermissionLoss } from '@/hooks/permissionLoss';

import { Footer } from './footer';
import { IconButton } from './icon-button';
import { ModalWindow } from './overlay-root';
import { SyncBanner } from './sync-banner';
import { Text } from './text';

const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 100;

function SheetHeader({ title, subtitle, action, onClose }) {
	return (
		<>
			<View className="mt-1.5 h-[5px] w-9 self-center rounded-full bg-outline opacity-50" />
			<View className="flex-row items-center gap-1 px-2.5 pb-2 pt-1">
				<IconButton
					icon={X}
					label="Close"
					color="muted"
					size={18}
					circleClassName="bg-card"
					onPress={onClose}
				/>
				<View className="flex-1">
					<Text variant="header" role="heading" numberOfLines={3} className="text-center">
						{title}
					</Text>
					{Boolean(subtitle) && (
						<Text variant="caption" className="text-center">
							{subtitle}
						</Text>
					)}
				</View>
				<View className="min-w-11">{action}</View>
			</View>
		</>
	);
}

/**
 * A modal sheet, open while it is rendered. It is as high as its content, or the screen if
 * `isFullHeight`. `children` scroll themselves (ScrollContent, CardList); `footer` stays visible.
 * Render a sheet that opens from this one among its children: iOS presents no sibling modals.
 * It closes when the viewer's role in the current group no longer has `permission`.
 */
export function Sheet({
	title,
	subtitle,
	action,
	footer,
	query,
	permission,
	isFullHeight = false,
	onClose,
	children,
}) {
	const insets = useSafeAreaInsets();
	const offset = useSharedValue(useWindowDimensions().height);
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
	const requestClose = () => onClose();

	useCloseOnPermissionLoss(permission, onClose);
	useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset]);

	const dragGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetY(8)
		.onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
		.onEnd(({ translationY }) => {
			offset.set(withTiming(0, SLIDE_TIMING));
			if (translationY > DISMISS_DISTANCE) {
				requestClose();
			}
		});

	return (
		<ModalWindow label={title} onClose={requestClose}>
			<KeyboardAvoidingView
				behavior="padding"
				// The keyboard may cover the padding for the home indicator.
				keyboardVerticalOffset={-insets.bottom}
				style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 10 }}
			>
				<Pressable
					accessible={false}
					tabIndex={-1}
					className="absolute inset-0 bg-black/40"
					onPress={requestClose}
				/>
				<Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, slideStyle]}>
					<View
						className="shrink grow overflow-hidden rounded-t-3xl bg-background"
						style={{ paddingBottom: insets.bottom }}
						onAccessibilityEscape={requestClose}
					>
						<GestureDetector gesture={dragGesture}>
							<View collapsable={false}>
								<SheetHeader
									title={title}
									subtitle={subtitle}
									action={action}
									onClose={requestClose}
								/>
							</View>
						</GestureDetector>
						<SyncBanner query={query} />
						{children}
						{footer && <Footer hasDivider={isFullHeight}>{footer}</Footer>}
					</View>
				</Animated.View>
			</KeyboardAvoidingView>
		</ModalWindow>
	);
}
