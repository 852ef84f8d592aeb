import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { OverflowMenu } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useReorderPositions, useRetirementPreview } from '@/hooks/positions';
import { MAX_ACTIVE_POSITION_COUNT } from '@/schemas/group';
import { showErrorToast } from '@/state/toasts';

import AddPositionSheet from './AddPositionSheet';
import EditPositionSheet from './EditPositionSheet';
import PositionRow from './PositionRow';
import RetirePositionAlert from './RetirePositionAlert';

export default function PositionsSection() {
	const { group, activePositions } = useCurrentGroup();
	const reordering = useReorderPositions();
	const retirementPreview = useRetirementPreview();
	const [isAdding, setIsAdding] = useState(false);
	const [editedPosition, setEditedPosition] = useState(null);
	const retiredPositions = group.positions.filter((position) => position.isRetired);

	function movePosition(index, newIndex) {
		const positionIds = activePositions.map((position) => position.id);
		positionIds.splice(newIndex, 0, ...positionIds.splice(index, 1));
		reordering.mutate({ positionIds }, { onError: showErrorToast });
	}

	function renderActivePosition(position, index) {
		const editPosition = () => setEditedPosition(position);
		const actions = [
			{ label: 'Edit', icon: Pencil, onPress: editPosition },
			index > 0 && {
				label: 'Move up',
				icon: ArrowUp,
				onPress: () => movePosition(index, index - 1),
			},
			index < activePositions.length - 1 && {
				label: 'Move down',
				icon: ArrowDown,
				onPress: () => movePosition(index, index + 1),
			},
			activePositions.length > 1 && {
				label: 'Retire',
				icon: Archive,
				isDestructive: true,
				onPress: () => retirementPreview.mutate(position, { onError: showErrorToast }),
			},
		];
		return (
			<PositionRow
				key={position.id}
				position={position}
				action={<OverflowMenu title={position.name} actions={actions} />}
				onPress={editPosition}
			/>
		);
	}

	return (
		<>
			<Section
				title="Positions"
				hint={`Each position, such as primary or backup, has one member on call at a time. A group can have up to ${MAX_ACTIVE_POSITION_COUNT}. Auto-fill fills the upper ones first.`}
			>
				<RowGroup>{activePositions.map(renderActivePosition)}</RowGroup>
				{activePositions.length < MAX_ACTIVE_POSITION_COUNT && (
					<Button
						label="Add position"
						icon={Plus}
						variant="secondary"
						requiresNetwork
						onPress={() => setIsAdding(true)}
					/>
				)}
			</Section>
			{retiredPositions.length > 0 && (
				<Section title="Retired positions">
					<RowGroup>
						{retiredPositions.map((position) => (
							<PositionRow key={position.id} position={position} />
						))}
					</RowGroup>
				</Section>
			)}
			{isAdding && <AddPositionSheet onClose={() => setIsAdding(false)} />}
			{editedPosition && (
				<EditPositionSheet position={editedPosition} onClose={() => setEditedPosition(null)} />
			)}
			{retirementPreview.isSuccess && (
				<RetirePositionAlert
					position={retirementPreview.variables}
					preview={retirementPreview.data}
					onClose={retirementPreview.reset}
				/>
			)}
		</>
	);
}
