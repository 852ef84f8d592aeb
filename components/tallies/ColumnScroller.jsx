import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';

const EDGE_SHADOW = { boxShadow: '-4px 0 10px 3px rgba(120, 120, 128, 0.35)' };
// Keeps part of the last visible column in view after a page.
const PAGE_RATIO = 0.8;

/** Scrolls sideways. While columns are hidden on the right, it shows an edge and a button for them. */
export default function ColumnScroller({ children }) {
	const scrollViewRef = useRef(null);
	const [width, setWidth] = useState(0);
	const [contentWidth, setContentWidth] = useState(0);
	const [offset, setOffset] = useState(0);
	const hasHiddenColumns = contentWidth - offset - width > 1;

	return (
		<View className="flex-1 overflow-hidden pt-3">
			<ScrollView
				ref={scrollViewRef}
				testID="columns"
				horizontal
				persistentScrollbar
				tabIndex={0}
				scrollEventThrottle={100}
				onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
				onContentSizeChange={setContentWidth}
				onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
			>
				{children}
			</ScrollView>
			{hasHiddenColumns && (
				<>
					<View className="absolute -right-px bottom-0 top-[60px] w-px" style={EDGE_SHADOW} />
					<Pressable
						role="button"
						hitSlop={{ bottom: 16 }}
						className="absolute right-3 top-0 h-7 flex-row items-center pl-3 active:opacity-60"
						onPress={() => scrollViewRef.current.scrollTo({ x: offset + width * PAGE_RATIO })}
					>
						<Text
							maxFontSizeMultiplier={COMPACT_FONT_SCALE}
							className="font-medium text-sm text-tint"
						>
							More columns
						</Text>
						<Icon as={ChevronRight} color="tint" size={16} />
					</Pressable>
				</>
			)}
		</View>
	);
}
