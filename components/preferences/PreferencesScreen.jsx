import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import GroupScreen from '@/components/groups/GroupScreen';
import MemberPickerRow from '@/components/members/MemberPickerRow';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { DiscardAlert } from '@/components/ui/discard-alert';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePreferenceDraft, usePreferences, useSavePreferenceDraft } from '@/hooks/preferences';
import { formatApiError } from '@/lib/errors';
import { formatRank } from '@/lib/preferences';
import { showToast } from '@/state/toasts';

import PreferencesForm from './PreferencesForm';

function formatSaveError({ code, parameters, currentValues }) {
	const changes = currentValues && [`Saved ranking: ${formatRank(currentValues.weekdayRank)}`];
	return formatApiError({ code, parameters: { ...parameters, changes } });
}

export default function PreferencesScreen() {
	const navigation = useNavigation();
	const { viewer, activeMembers, hasPermission } = useCurrentGroup();
	const [draft, setDraft] = usePreferenceDraft();
	const [memberId, setMemberId] = useState(draft?.memberId ?? viewer.id);
	// The step that waits for the user to confirm that the changes are discarded.
	const [blockedStep, setBlockedStep] = useState(null);
	const preferencesQuery = usePreferences(memberId);
	const update = useSavePreferenceDraft();
	const isDirty = Boolean(draft);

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
		setDraft(undefined);
		blockedStep.onContinue();
	}

	const saveButton = (
		<Button
			label="Save"
			variant="link"
			requiresNetwork
			disabled={!isDirty}
			isLoading={update.isPending}
			onPress={() => update.mutate(draft, { onSuccess: () => showToast('Preferences saved') })}
		/>
	);

	return (
		<GroupScreen title="Preferences" backHref="/more" action={saveButton} query={preferencesQuery}>
			{isDirty && update.isError && (
				<Callout variant="error" message={formatSaveError(update.error)} className="mx-4 my-2" />
			)}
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
							draft={draft}
							onChange={setDraft}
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
