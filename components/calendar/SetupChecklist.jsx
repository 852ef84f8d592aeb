import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';

import AutofillSheet from '@/components/autofill/AutofillSheet';
import AddMembersSheet from '@/components/members/AddMembersSheet';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCalendarPeriod } from '@/hooks/calendarPeriod';
import { useCompletedSetupSteps, updateSetupProgress } from '@/hooks/setupChecklist';
import { getMonthOfDate } from '@/lib/dates';

import CalendarBanner from './CalendarBanner';

const STEPS = [
	{ name: 'members', title: 'List your colleagues', subtitle: 'Names are enough' },
	{ name: 'calls', title: 'Fill a month', subtitle: 'Auto-fill shares it fairly' },
	{
		name: 'invites',
		title: 'Invite your colleagues',
		subtitle: 'They see their calls and can swap',
	},
	{ name: 'qrCode', title: 'Post the QR code', subtitle: 'Nurses scan it to see who is on call' },
];

/** Lists the setup steps for a new group's Owner. `progress` is from useSetupProgress. */
export default function SetupChecklist({ progress }) {
	const { groupId } = useCurrentGroup();
	const month = getMonthOfDate(useCalendarPeriod().focusedDate);
	const isDoneByStep = useCompletedSetupSteps(progress);
	const [openSheetName, setOpenSheetName] = useState(null);
	const closeSheet = () => setOpenSheetName(null);
	const remainingSteps = STEPS.filter(({ name }) => !isDoneByStep[name]);

	function openRoute(href) {
		closeSheet();
		router.navigate(href);
	}

	const actionsByStep = {
		members: () => setOpenSheetName('members'),
		calls: () => setOpenSheetName('calls'),
		invites: () => openRoute('/more/members'),
		qrCode: () => {
			updateSetupProgress(groupId, { hasOpenedQrCode: true });
			openRoute('/more/public-share');
		},
	};

	function renderStep({ name, title, subtitle }) {
		const isDone = isDoneByStep[name];
		return (
			<ListRow
				key={name}
				title={title}
				subtitle={isDone ? 'Done' : subtitle}
				titleClassName={isDone && 'text-muted'}
				leading={
					<Icon
						as={isDone ? CircleCheck : Circle}
						color={isDone ? 'success' : 'outline'}
						size={24}
					/>
				}
				hasChevron={!isDone}
				onPress={isDone ? undefined : actionsByStep[name]}
			/>
		);
	}

	return (
		<>
			{remainingSteps.length > 0 && (
				<CalendarBanner
					icon={ListChecks}
					label={`Set up your group · ${STEPS.length - remainingSteps.length} of ${STEPS.length} done`}
					onPress={() => setOpenSheetName('checklist')}
				/>
			)}
			{openSheetName && (
				<Sheet title="Set up your group" permission="manage_group" onClose={closeSheet}>
					<ScrollContent className="gap-2 pb-2 pt-0">
						<RowGroup>{STEPS.map(renderStep)}</RowGroup>
						<Button
							label="Hide this list"
							variant="link"
							onPress={() => updateSetupProgress(groupId, { isFinished: true })}
						/>
					</ScrollContent>
					{openSheetName === 'members' && <AddMembersSheet onClose={closeSheet} />}
					{openSheetName === 'calls' && <AutofillSheet month={month} onClose={closeSheet} />}
				</Sheet>
			)}
		</>
	);
}
