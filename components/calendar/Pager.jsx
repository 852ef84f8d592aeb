import { useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
	Easing,
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 12;
// A release turns the page if the finger would pass TURN_FRACTION of the width within this time.
const PROJECTION_SECONDS = 0.15;
const TURN_FRACTION = 0.25;

function Page({ pageIndex, position, isCurrent, children }) {
	const slideStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: `${((pageIndex - position.get()) * 100).toFixed(2)}%` }],
	}));
	return (
		<Animated.View
			aria-hidden={!isCurrent}
			style={[isCurrent ? { flexGrow: 1, flexShrink: 1 } : StyleSheet.absoluteFill, slideStyle]}
		>
			{children}
		</Animated.View>
	);
}

/**
 * Shows page `index` of 0 to `maxIndex` and moves with the finger. Both adjacent pages are mounted,
 * so their data loads before they are shown. The current page alone sets the height.
 */
export default function Pager({ index, maxIndex, onIndexChange, renderPage }) {
	const { width } = useWindowDimensions();
	const position = useSharedValue(index);
	const [isDragging, setIsDragging] = useState(false);

	useEffect(() => {
		position.set(clamp(position.get(), index - 1, index + 1));
		position.set(withTiming(index, SLIDE_TIMING));
	}, [index, position]);

	const dragGesture = Gesture.Pan()
		.activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onStart(() => scheduleOnRN(setIsDragging, true))
		.onUpdate(({ translationX }) => position.set(clamp(index - translationX / width, 0, maxIndex)))
		.onEnd(({ translationX, velocityX }) => {
			const distance = (translationX + velocityX * PROJECTION_SECONDS) / width;
			const step = Math.abs(distance) > TURN_FRACTION ? -Math.sign(distance) : 0;
			const newIndex = clamp(index + step, 0, maxIndex);
			position.set(withTiming(newIndex, SLIDE_TIMING));
			scheduleOnRN(setIsDragging, false);
			if (newIndex !== index) {
				scheduleOnRN(onIndexChange, newIndex);
			}
		});

	// A newly adjacent page mounts in a background render, after the current one is on screen.
	const deferredIndex = useDeferredValue(index, Infinity);
	const pageIndexes = [index - 1, index, index + 1]
		.filter((item) => item >= 0 && item <= maxIndex)
		.filter((item) => item === index || Math.abs(item - deferredIndex) <= 1);
	return (
		<GestureDetector gesture={dragGesture} touchAction="pan-y">
			<View collapsable={false} className="shrink grow overflow-hidden">
				{pageIndexes.map((pageIndex) => (
					<Page
						key={pageIndex}
						pageIndex={pageIndex}
						position={position}
						isCurrent={pageIndex === index}
					>
						{renderPage(pageIndex, pageIndex === index)}
					</Page>
				))}
				{/* A day moves with the pointer, so without an overlay the release would press it. */}
				{isDragging && <View className="absolute inset-0" />}
			</View>
		</GestureDetector>
	);
}
