import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import MemberPickerRow from '@/components/members/MemberPickerRow';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { DiscardAlert } from '@/components/ui/discard-alert';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePreferences, useUpdatePreferences } from '@/hooks/preferences';
import { showErrorToast, showToast } from '@/lib/toasts';

import PreferencesForm from './PreferencesForm';

export default function PreferencesScreen() {
	const navigation = useNavigation();
	const { viewer, activeMembers, hasPermission } = useCurrentGroup();
	const [memberId, setMemberId] = useState(viewer.id);
	const [changes, setChanges] = useState({});
	// The step that waits for the user to confirm that the changes are discarded.
	const [blockedStep, setBlockedStep] = useState(null);
	const preferencesQuery = usePreferences(memberId);
	const update = useUpdatePreferences(memberId);
	const isDirty = Object.keys(changes).length > 0;

	usePreventRemove(isDirty, ({ data }) =>
		setBlockedStep({ onContinue: () => navigation.dispatch(data.action) }),
	);

	function selectMember(newMemberId) {
		if (isDirty && newMemberId !== memberId) {
			setBlockedStep({ onContinue: () => setMemberId(newMemberId) });
		} else {
			setMemberId(newMemberId);
		}
	}

	function discardChanges() {
		setChanges({});
		blockedStep.onContinue();
	}

	function saveChanges() {
		update.mutate(changes, {
			onError: showErrorToast,
			onSuccess: () => {
				// A change made while the request was in flight stays unsaved.
				setChanges((latestChanges) => (latestChanges === changes ? {} : latestChanges));
				showToast('Preferences saved');
			},
		});
	}

	const saveButton = (
		<Button
			label="Save"
			variant="link"
			requiresNetwork
			disabled={!isDirty}
			isLoading={update.isPending}
			onPress={saveChanges}
		/>
	);

	return (
		<GroupScreen title="Preferences" backHref="/more" action={saveButton} query={preferencesQuery}>
			<ScrollContent className="gap-3">
				{hasPermission('edit_schedule') && activeMembers.length > 1 && (
					<RowGroup>
						<MemberPickerRow value={memberId} onChange={selectMember} />
					</RowGroup>
				)}
				<QueryView query={preferencesQuery} skeleton={<ListSkeleton rowCount={7} className="" />}>
					{(preferences) => (
						<PreferencesForm
							key={memberId}
							memberId={memberId}
							preferences={preferences}
							changes={changes}
							onChange={setChanges}
						/>
					)}
				</QueryView>
			</ScrollContent>
			{blockedStep && (
				<DiscardAlert onConfirm={discardChanges} onClose={() => setBlockedStep(null)} />
			)}
		</GroupScreen>
	);
}
