import { useSelector } from '@legendapp/state/react';
import { useEffect } from 'react';

import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { choices$ } from '@/state/choices';

import { useInvites } from './invites';

export function updateSetupProgress(groupId, values) {
	const progressByGroup = choices$.setupProgressByGroup.peek();
	const progress = { ...progressByGroup[groupId], ...values };
	choices$.setupProgressByGroup.set({ ...progressByGroup, [groupId]: progress });
}

const hasSignedInColleague = ({ activeMembers, viewer }) =>
	activeMembers.some((member) => member.hasAccount && member.id !== viewer.id);

/**
 * Returns the stored progress while the checklist applies, else null. It starts when an Owner opens
 * a group that has no calls and nobody else signed in, so an established group never has one.
 */
export function useSetupProgress({ isUnscheduled, hasCalls }) {
	const currentGroup = useCurrentGroup();
	const { groupId, hasPermission } = currentGroup;
	const progress = useSelector(() => choices$.setupProgressByGroup.get()[groupId]);
	const isOwner = hasPermission('manage_group');
	const isStarting = !progress && isOwner && isUnscheduled && !hasSignedInColleague(currentGroup);
	const hasFirstCalls = progress?.hasCalls === false && hasCalls;

	useEffect(() => {
		if (isStarting || hasFirstCalls) {
			updateSetupProgress(groupId, { hasCalls: hasFirstCalls });
		}
	}, [groupId, isStarting, hasFirstCalls]);

	return isOwner && progress && !progress.isFinished ? progress : null;
}

/** Returns whether each step is done, and ends the checklist once all are. */
export function useCompletedSetupSteps(progress) {
	const currentGroup = useCurrentGroup();
	const { groupId, activeMembers } = currentGroup;
	const invites = useInvites().data;
	const isDoneByStep = {
		members: activeMembers.length > 1,
		calls: progress.hasCalls,
		invites: hasSignedInColleague(currentGroup) || invites?.length > 0,
		qrCode: Boolean(progress.hasOpenedQrCode),
	};
	const isFinished = Object.values(isDoneByStep).every(Boolean);

	useEffect(() => {
		if (isFinished) {
			updateSetupProgress(groupId, { isFinished });
		}
	}, [groupId, isFinished]);

	return isDoneByStep;
}
