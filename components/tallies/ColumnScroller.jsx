import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { COMPACT_FONT_SCALE } from '@/constants/theme';

const EDGE_SHADOW = { boxShadow: '-4px 0 10px 3px rgba(120, 120, 128, 0.35)' };

/** Scrolls sideways. While columns are hidden on the right, it shows an edge and a hint. */
export default function ColumnScroller({ children }) {
	const [width, setWidth] = useState(0);
	const [contentWidth, setContentWidth] = useState(0);
	const [offset, setOffset] = useState(0);
	const hasHiddenColumns = contentWidth - offset - width > 1;

	return (
		<View className="flex-1 overflow-hidden pt-3">
			<ScrollView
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
					<View className="pointer-events-none absolute right-4 top-0 h-7 flex-row items-center gap-1">
						<Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
							Swipe for more columns
						</Text>
						<Icon as={MoveHorizontal} color="muted" size={16} />
					</View>
				</>
			)}
		</View>
	);
}
