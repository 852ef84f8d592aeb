import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ActionMenu, OverflowMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useDeleteLimit } from '@/hooks/limits';
import { formatLimit } from '@/lib/limits';

import LimitSheet from './LimitSheet';

const buildLimit = (maxCount, unit, period, periodLength = null) => ({
	maxCount,
	unit,
	period,
	periodLength,
	memberIds: [],
	positionIds: [],
	days: [],
});

const COMMON_LIMITS = [
	{ label: 'One weekend a month', limit: buildLimit(1, 'weekends', 'month') },
	{ label: '3 calls in 14 days', limit: buildLimit(3, 'calls', 'days', 14) },
	{
		label: '7 calls a month for one member',
		limit: buildLimit(7, 'calls', 'month'),
		asksForMembers: true,
	},
	{ label: 'Another limit', limit: buildLimit(5, 'calls', 'month') },
];

export default function LimitsSection() {
	const currentGroup = useCurrentGroup();
	const { limits } = currentGroup.group;
	const deletion = useDeleteLimit();
	const [isMenuOpen, setIsMenuOpen] = useState(false);
	const [sheetProps, setSheetProps] = useState(null);
	const [deletedLimit, setDeletedLimit] = useState(null);

	function renderLimit(limit) {
		const sentence = formatLimit(limit, currentGroup);
		const editLimit = () => setSheetProps({ limit });
		const actions = [
			{ label: 'Edit', icon: Pencil, onPress: editLimit },
			{ label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setDeletedLimit(limit) },
		];
		return (
			<ListRow
				key={limit.id}
				title={sentence}
				action={<OverflowMenu title={sentence} actions={actions} />}
				onPress={editLimit}
			/>
		);
	}

	return (
		<Section
			title="Limits"
			hint="Such as one weekend a month. Auto-fill exceeds a limit only to avoid an open day, and tells you."
		>
			{limits.length > 0 && <RowGroup>{limits.map(renderLimit)}</RowGroup>}
			<Button
				label="Add limit"
				icon={Plus}
				variant="secondary"
				requiresNetwork
				onPress={() => setIsMenuOpen(true)}
			/>
			{isMenuOpen && (
				<ActionMenu
					title="Limit call to"
					actions={COMMON_LIMITS.map(({ label, ...props }) => ({
						label,
						onPress: () => setSheetProps(props),
					}))}
					onClose={() => setIsMenuOpen(false)}
				/>
			)}
			{sheetProps && <LimitSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
			{deletedLimit && (
				<ConfirmationAlert
					title="Delete this limit?"
					message={`${formatLimit(deletedLimit, currentGroup)}. Days already assigned stay as they are.`}
					confirmLabel="Delete limit"
					isDestructive
					permission="manage_group"
					onConfirm={() => deletion.mutateAsync(deletedLimit.id)}
					onClose={() => setDeletedLimit(null)}
				/>
			)}
		</Section>
	);
}
