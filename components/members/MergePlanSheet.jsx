import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useMergeMembers, useMergePlan } from '@/hooks/members';
import { formatDate } from '@/lib/dates';
import { formatApiError } from '@/lib/errors';
import { formatCount } from '@/lib/text';
import { showToast } from '@/state/toasts';

import MemberAvatar from './MemberAvatar';

const CLASH_LABELS = { overlap: 'Two calls at the same time', time_off: 'A call during Time Out' };

function ClashList({ clashes }) {
	if (clashes.length === 0) {
		return <Callout message="No call overlaps another call or Time Out." />;
	}
	return (
		<Section
			title={formatCount(clashes.length, 'conflict')}
			hint="These calls stay as they are. A scheduler can reassign them afterwards."
		>
			<RowGroup>
				{clashes.map(({ date, kind }) => (
					<ListRow
						key={date + kind}
						title={formatDate(date, 'EEE, MMM d, yyyy')}
						subtitle={CLASH_LABELS[kind]}
					/>
				))}
			</RowGroup>
		</Section>
	);
}

function RestoredCalls({ dates }) {
	return (
		<Section
			title={`${formatCount(dates.length, 'day')} of call given back`}
			hint="The removal opened these calls, and nobody has changed them since."
		>
			<RowGroup>
				{dates.map((date) => (
					<ListRow key={date} title={formatDate(date, 'EEE, MMM d, yyyy')} />
				))}
			</RowGroup>
		</Section>
	);
}

export default function MergePlanSheet({ kept, merged, onMerged, onClose }) {
	const ids = { keptId: kept.id, mergedId: merged.id };
	const planQuery = useMergePlan(ids);
	const merge = useMergeMembers();

	function mergeMembers() {
		const onSuccess = () => {
			showToast(`Merged into ${planQuery.data.displayName}`);
			onMerged();
		};
		merge.mutate({ ...ids, seen: planQuery.data }, { onSuccess });
	}

	const errorMessage =
		merge.error?.code === 'form_stale'
			? 'Their calls have just changed. Check the merge again.'
			: merge.error && formatApiError(merge.error);

	const renderPlan = (plan) => (
		<ScrollContent>
			{errorMessage && <Callout variant="error" message={errorMessage} />}
			<Section hint="This can’t be undone.">
				<RowGroup>
					<ListRow
						title={`One entry remains: ${plan.displayName}`}
						subtitle={`It receives ${formatCount(plan.movedCallCount, 'call')}, with their tallies, holiday history, Time Out and leaves.`}
						leading={<MemberAvatar member={kept} />}
						className="py-3"
					/>
					<ListRow
						title={`${merged.isRemoved ? 'The removed' : 'The other'} entry disappears`}
						subtitle={merged.displayName}
						leading={<MemberAvatar member={merged} />}
						className="py-3"
					/>
				</RowGroup>
			</Section>
			{plan.erasesPersonalData && (
				<Callout
					variant="warning"
					message="The two entries have different accounts, so the messages, notes and phone number of the one that disappears are erased."
				/>
			)}
			{plan.holdsPersonalData && (
				<Callout message="Their messages, notes and phone number stay, unless a different account accepts this entry’s invite." />
			)}
			<ClashList clashes={plan.clashes} />
			{plan.restoredDates.length > 0 && <RestoredCalls dates={plan.restoredDates} />}
		</ScrollContent>
	);

	return (
		<Sheet
			title="Merge entries"
			footer={
				planQuery.data && (
					<Button
						label="Merge"
						requiresNetwork
						isLoading={merge.isPending}
						onPress={mergeMembers}
					/>
				)
			}
			onClose={onClose}
		>
			<QueryView query={planQuery} skeleton={<ListSkeleton rowCount={3} />}>
				{renderPlan}
			</QueryView>
		</Sheet>
	);
}
