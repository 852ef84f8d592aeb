import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { ActionMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { WEEKDAY_NAMES } from '@/lib/dates';
import { convertOrderToRank, convertRankToOrder, moveWeekday } from '@/lib/preferences';
import { playSelectionHaptic } from '@/services/haptics';

import WeekdayRankRow from './WeekdayRankRow';

const getWeekdayName = (weekday) => WEEKDAY_NAMES[weekday];

/** The alternative to dragging. */
function MoveMenu({ weekday, order, onOrderChange, onClose }) {
	const index = order.indexOf(weekday);
	const name = getWeekdayName(weekday);
	const moves = [
		{ label: 'Make first choice', icon: ArrowUpToLine, toIndex: 0 },
		{ label: 'Move up', icon: ArrowUp, toIndex: index - 1 },
		{ label: 'Move down', icon: ArrowDown, toIndex: index + 1 },
		{ label: 'Make last choice', icon: ArrowDownToLine, toIndex: order.length - 1 },
	];

	function applyMove(toIndex) {
		onOrderChange(moveWeekday(order, weekday, toIndex));
		AccessibilityInfo.announceForAccessibility(`${name} is now choice ${toIndex + 1}`);
	}

	const actions = moves
		.filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < order.length)
		.map(({ toIndex, ...action }) => ({ ...action, onPress: () => applyMove(toIndex) }));
	return <ActionMenu title={name} actions={actions} onClose={onClose} />;
}

/** `value` holds the ranks of Monday to Sunday, or null for no ranking. */
export default function WeekdayRanking({ value, onChange }) {
	const order = useMemo(() => convertRankToOrder(value), [value]);
	const [activeDrag, setActiveDrag] = useState(null);
	const [menuWeekday, setMenuWeekday] = useState(null);
	const applyOrder = (newOrder) => onChange(convertOrderToRank(newOrder));

	function trackDrag({ key, keyToIndex }) {
		playSelectionHaptic();
		setActiveDrag({ key, keyToIndex });
	}

	function finishDrag({ data, fromIndex, toIndex }) {
		setActiveDrag(null);
		if (fromIndex !== toIndex) {
			applyOrder(data);
		}
	}

	function renderItem({ item: weekday }) {
		const name = getWeekdayName(weekday);
		return (
			<WeekdayRankRow
				name={name}
				rank={activeDrag ? activeDrag.keyToIndex[name] + 1 : value?.[weekday]}
				isDragged={activeDrag?.key === name}

				onPress={() => setMenuWeekday(weekday)}
			/>
		);
	}

	return (
		<View className="gap-1">
			<Sortable.Grid
				data={order}
				keyExtractor={getWeekdayName}
				renderItem={renderItem}
				rowGap={8}
				customHandle
				dragActivationDelay={0}
				enableActiveItemSnap={false}
				overDrag="vertical"
				activeItemScale={1.03}
				activeItemShadowOpacity={0}
				inactiveItemOpacity={1}
				itemEntering={null}
				itemExiting={null}
				onDragStart={trackDrag}
				onOrderChange={trackDrag}
				onDragEnd={finishDrag}
			/>
			<View className="min-h-11 flex-row items-center">
				<Text variant="caption" className="flex-1">
					{value ? 'You can also tap a day to move it.' : 'No ranking: all days count the same.'}
				</Text>
				<Button
					label={value ? 'Clear ranking' : 'Use this order'}
					variant="link"
					className="-mr-3"
					onPress={() => (value ? onChange(null) : applyOrder(order))}
				/>
			</View>
			{menuWeekday !== null && (
				<MoveMenu
					weekday={menuWeekday}
					order={order}
					onOrderChange={applyOrder}
					onClose={() => setMenuWeekday(null)}
				/>
			)}
		</View>
	);
}
