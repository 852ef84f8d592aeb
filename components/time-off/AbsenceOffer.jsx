import { useSelector } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { CardList } from '@/components/ui/card-list';
import { ChoiceRow } from '@/components/ui/choice-row';
import { IconCircle } from '@/components/ui/icon-circle';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TIME_OFF_TYPES } from '@/constants/timeOff';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCurrentYear } from '@/hooks/currentYear';
import { useCopyAbsences, useCopyableAbsences } from '@/hooks/timeOff';
import { formatApiError } from '@/lib/errors';
import { toggleItem } from '@/lib/selections';
import { formatCount } from '@/lib/text';
import { formatTimeOffDates } from '@/lib/timeOff';
import { absenceOfferGroupId$ } from '@/state/timeOff';
import { showToast } from '@/state/toasts';

const endOffer = () => absenceOfferGroupId$.set(null);

function AbsenceOfferSheet() {
	const { group } = useCurrentGroup();
	const currentYear = useCurrentYear();
	const absences = useCopyableAbsences().data;
	const copying = useCopyAbsences();
	const [untickedIds, setUntickedIds] = useState([]);
	const isEmpty = absences?.length === 0;

	useEffect(() => {
		if (isEmpty) {
			endOffer();
		}
	}, [isEmpty]);

	if (!absences || isEmpty) {
		return null;
	}
	const selectedIds = absences.map(({ id }) => id).filter((id) => !untickedIds.includes(id));

	function reportCopies({ entryCount }) {
		showToast(`${formatCount(entryCount, 'entry', 'entries')} added to Time Out`);
		endOffer();
	}

	const footer = (
		<>
			{copying.isError && <Callout variant="error" message={formatApiError(copying.error)} />}
			<Button
				label={`Bring ${formatCount(selectedIds.length, 'entry', 'entries')}`}
				requiresNetwork
				disabled={selectedIds.length === 0}
				isLoading={copying.isPending}
				// The error shows in the footer.
				onPress={() => copying.mutateAsync(selectedIds).then(reportCopies, () => {})}
			/>
			<Button label="Not now" variant="link" onPress={endOffer} />
		</>
	);
	const renderAbsence = (absence) => (
		<ChoiceRow
			role="checkbox"
			title={formatTimeOffDates(absence, currentYear)}
			subtitle={TIME_OFF_TYPES[absence.type].label}
			leading={<IconCircle icon={TIME_OFF_TYPES[absence.type].icon} />}
			isSelected={selectedIds.includes(absence.id)}
			onPress={() => setUntickedIds(toggleItem(untickedIds, absence.id))}
		/>
	);

	return (
		<Sheet title="Bring your time out?" subtitle={group.name} footer={footer} onClose={endOffer}>
			<CardList
				header={
					<Text variant="description">
						You are away on these days in your other groups. This group will see the dates and type,
						and its schedulers the note. It sees nothing of your other groups.
					</Text>
				}
				sections={[{ data: absences }]}
				renderRow={renderAbsence}
			/>
		</Sheet>
	);
}

/** After the user joins the current group, offers to copy their upcoming absences into it. */
export default function AbsenceOffer() {
	const { groupId } = useCurrentGroup();
	return useSelector(absenceOfferGroupId$) === groupId ? <AbsenceOfferSheet /> : null;
}
