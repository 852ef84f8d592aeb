import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

/** Applies one action to all of `names`, which resemble no member. */
export default function UnknownNameActions({ names, onChoose }) {
	const { hasPermission } = useCurrentGroup();
	if (names.length < 2) {
		return null;
	}

	const renderButton = (label, action) => (
		<Button
			label={label}
			variant="inset"
			className="grow"
			requiresNetwork
			onPress={() => onChoose(names.map(({ nameIndex }) => ({ nameIndex, action })))}
		/>
	);

	return (
		<Card>
			<Text variant="label">{names.length} names are not in your group</Text>
			<Text variant="caption">
				{hasPermission('manage_members')
					? 'Add them as new or past members, or decide one by one below.'
					: 'You can add past members. For current colleagues, ask the Owner or a Member Manager to add them first.'}
			</Text>
			<View className="mt-3 flex-row flex-wrap gap-2">
				{hasPermission('manage_members') && renderButton('All new', 'add_member')}
				{renderButton('All past', 'add_past_member')}
				{renderButton('Skip all', 'skip')}
			</View>
		</Card>
	);
}
