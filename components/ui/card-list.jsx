import { SectionList, View } from 'react-native';

import { mergeClassNames } from '@/lib/classNames';

import { Divider } from './card';
import { useRefreshControl } from './refresh-control';
import { Text } from './text';

// The default of 21 screens renders all of a 200-row list right after it opens.
const WINDOW_SCREEN_COUNT = 5;

function renderSectionHeader({ section }) {
	return (
		<View className="pb-1.5 pt-1">
			{Boolean(section.title) && (
				<Text variant="section" role="heading">
					{section.title}
				</Text>
			)}
		</View>
	);
}

/**
 * A virtualized list in which each of `sections` (`{ key, title, data }`) looks like a RowGroup.
 * Empty sections are left out; `empty` shows if all are. `hasAddButton` leaves room for one.
 */
export function CardList({
	sections,
	renderRow,
	header,
	footer,
	empty,
	onRefresh,
	hasAddButton = false,
	...props
}) {
	const refreshControl = useRefreshControl(onRefresh);

	function renderItem({ item, index, section }) {
		const isLast = index === section.data.length - 1;
		return (
			<View
				className={mergeClassNames(
					'bg-card',
					index === 0 && 'rounded-t-xl',
					isLast && 'mb-3 rounded-b-xl',
				)}
			>
				{renderRow(item, section)}
				{!isLast && <Divider />}
			</View>
		);
	}

	return (
		<SectionList
			tabIndex={0}
			sections={sections.filter((section) => section.data.length > 0)}
			renderItem={renderItem}
			renderSectionHeader={renderSectionHeader}
			ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
			ListFooterComponent={footer}
			ListEmptyComponent={empty}
			initialNumToRender={16}
			windowSize={WINDOW_SCREEN_COUNT}
			stickySectionHeadersEnabled={false}
			keyboardShouldPersistTaps="handled"
			refreshControl={refreshControl}
			contentContainerStyle={{
				flexGrow: 1,
				paddingHorizontal: 16,
				paddingTop: 8,
				paddingBottom: hasAddButton ? 88 : 16,
			}}
			{...props}
		/>
	);
}
