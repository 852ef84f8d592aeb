import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { View } from 'react-native';

import AddMembersSheet from '@/components/members/AddMembersSheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

const ADD_MEMBERS_STEP = {
	label: 'First step',
	title: 'Who takes call?',
	message: 'Names are enough.',
};
const AUTOFILL_STEP = {
	label: 'Nobody is on call now',
	title: 'Fill the schedule',
	message: 'Auto-fill shares the month fairly.',
};

export default function NextStepCard({ needsMembers }) {
	const { hasPermission } = useCurrentGroup();
	const [isAddingMembers, setIsAddingMembers] = useState(false);
	const { label, title, message } = needsMembers ? ADD_MEMBERS_STEP : AUTOFILL_STEP;
	const addButtonProps = {
		label: 'Add colleagues',
		requiresNetwork: true,
		onPress: () => setIsAddingMembers(true),
	};
	return (
		<>
			<Card className="min-h-[70px] flex-row items-center gap-3 py-1">
				<View className="flex-1">
					<Text
						className={['font-semibold text-sm', needsMembers ? 'text-tint' : 'text-destructive']}
					>
						{label}
					</Text>
					<Text variant="header">{title}</Text>
					<Text variant="caption">{message}</Text>
				</View>
				{needsMembers && <Button className="min-h-11 max-w-[50%]" {...addButtonProps} />}
				{!needsMembers && hasPermission('manage_members') && (
					<IconButton icon={UserPlus} {...addButtonProps} />
				)}
			</Card>
			{isAddingMembers && <AddMembersSheet onClose={() => setIsAddingMembers(false)} />}
		</>
	);
}
