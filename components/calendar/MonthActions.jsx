import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { View } from 'react-native';

import AutofillSheet from '@/components/autofill/AutofillSheet';
import { Button } from '@/components/ui/button';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';

import CompleteMonthAlert from './CompleteMonthAlert';
import UnlockMonthAlert from './UnlockMonthAlert';

const ACTIONS = [
	{
		name: 'autofill',
		status: 'draft',
		permission: 'edit_schedule',
		buttonProps: { label: 'Auto-fill month', icon: WandSparkles },
	},
	{
		name: 'complete',
		status: 'draft',
		permission: 'edit_schedule',
		buttonProps: { label: 'Mark complete', icon: Lock, variant: 'secondary' },
	},
	{
		name: 'unlock',
		status: 'complete',
		permission: 'unlock_month',
		buttonProps: { label: 'Unlock', icon: LockOpen, variant: 'secondary' },
	},
];

export default function MonthActions({ schedule }) {
	const { hasPermission } = useCurrentGroup();
	const [openActionName, setOpenActionName] = useState(null);
	const closeAction = () => setOpenActionName(null);
	const actions = ACTIONS.filter(
		({ status, permission }) => status === schedule.status && hasPermission(permission),
	);
	return (
		<>
			<View className="flex-row gap-2 px-4">
				{actions.map(({ name, buttonProps }) => (
					<Button
						key={name}
						requiresNetwork
						className="mb-1 min-h-11 flex-1 px-2"
						onPress={() => setOpenActionName(name)}
						{...buttonProps}
					/>
				))}
			</View>
			{openActionName === 'autofill' && (
				<AutofillSheet month={schedule.month} onClose={closeAction} />
			)}
			{openActionName === 'complete' && (
				<CompleteMonthAlert schedule={schedule} onClose={closeAction} />
			)}
			{openActionName === 'unlock' && (
				<UnlockMonthAlert month={schedule.month} onClose={closeAction} />
			)}
		</>
	);
}
