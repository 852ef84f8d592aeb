import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { PickerRow } from '@/components/ui/picker-row';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useRegeneratePublicLink } from '@/hooks/publicLink';

import CallInLineSheet from './CallInLineSheet';
import RegenerateCodeAlert from './RegenerateCodeAlert';

/** The line of `position`, or without one that of the group. */
function CallInLineRow({ position, callInLine }) {
	const title = position ? `${position.name} line` : 'Call-in line';
	return (
		<PickerRow
			title={title}
			valueLabel={callInLine || 'Add a number'}
			renderSheet={(closeSheet) => (
				<CallInLineSheet
					title={title}
					position={position}
					callInLine={callInLine}
					onClose={closeSheet}
				/>
			)}
		/>
	);
}

export default function OwnerControls({ callInLine }) {
	const { activePositions } = useCurrentGroup();
	const regeneration = useRegeneratePublicLink();
	const [isConfirming, setIsConfirming] = useState(false);
	const positions = activePositions.filter((item) => activePositions.length > 1 || item.callInLine);
	return (
		<>
			<RowGroup>
				<CallInLineRow callInLine={callInLine} />
				{positions.map((position) => (
					<CallInLineRow key={position.id} position={position} callInLine={position.callInLine} />
				))}
			</RowGroup>
			<Button
				label="Regenerate"
				variant="destructive"
				requiresNetwork
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<RegenerateCodeAlert
					note="A hospital board shows this group as unavailable until it is added again."
					onRegenerate={() => regeneration.mutateAsync()}
					onClose={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
