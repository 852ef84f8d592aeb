import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useApplyAutofillRun, useAutofillRun } from '@/hooks/autofill';
import { useIsOnline } from '@/hooks/connectivity';
import { hasProposedDay } from '@/lib/autofillExplanations';
import { addMonthsToMonth, formatDate, formatMonth } from '@/lib/dates';
import { formatApiError } from '@/lib/errors';
import { joinParts } from '@/lib/text';
import { showToast } from '@/lib/toasts';

import ProposalView from './ProposalView';
import RunOptions from './RunOptions';
import RunProgress from './RunProgress';

const ENGINE_LABELS = { model: 'Optimized', fallback: 'Fallback' };
const DEFAULT_OPTIONS = { monthCount: 1, replacesAll: false, fillsPastDays: null };

const isProposalOutdated = (error) => ['proposal_stale', 'run_not_found'].includes(error.code);

function formatMonthRange({ month, monthCount }) {
	if (monthCount === 1) {
		return formatMonth(month);
	}
	const lastMonth = addMonthsToMonth(month, monthCount - 1);
	const isSameYear = formatDate(month, 'yyyy') === formatDate(lastMonth, 'yyyy');
	return `${formatDate(month, isSameYear ? 'MMM' : 'MMM yyyy')} – ${formatDate(lastMonth, 'MMM yyyy')}`;
}

function RunFailure({ error, onRetry }) {
	return (
		<ScrollContent>
			<EmptyState icon={CloudAlert} title="Auto-fill didn’t finish" message={formatApiError(error)}>
				<Button label="Try again" variant="secondary" requiresNetwork onPress={onRetry} />
			</EmptyState>
		</ScrollContent>
	);
}

function ApplyFailure({ error }) {
	return isProposalOutdated(error) ? (
		<Callout variant="warning" message={`${formatApiError(error)} Check this new one.`} />
	) : (
		<Callout variant="error" message={formatApiError(error)} />
	);
}

/** Starts filling `month` when it opens. Nothing is written before Apply. */
export default function AutofillSheet({ month, onClose }) {
	const [options, setOptions] = useState({ ...DEFAULT_OPTIONS, month });
	const { run, error } = useAutofillRun(options);
	const applyMutation = useApplyAutofillRun();
	const isApplying = applyMutation.isPending;
	const areOptionsDisabled = !useIsOnline() || isApplying;
	const title = formatMonthRange(options);

	const restartRun = () => setOptions({ ...options });

	function changeOptions(changes) {
		applyMutation.reset();
		setOptions({ ...options, ...changes });
	}

	function applyProposal() {
		applyMutation.mutate(run.id, {
			onSuccess: () => {
				showToast(`Auto-fill applied to ${title}`);
				onClose();
			},
			onError: (applyError) => isProposalOutdated(applyError) && restartRun(),
		});
	}

	const footer = (
		<>
			{applyMutation.isError && !error && <ApplyFailure error={applyMutation.error} />}
			<RunOptions options={options} disabled={areOptionsDisabled} onChange={changeOptions} />
			<View className="flex-row gap-2">
				<Button
					label="Discard"
					variant="secondary"
					className="flex-1"
					disabled={isApplying}
					onPress={() => onClose()}
				/>
				<Button
					label="Apply"
					className="flex-1"
					requiresNetwork
					disabled={!run?.proposal?.months.some(hasProposedDay)}
					isLoading={isApplying}
					onPress={applyProposal}
				/>
			</View>
		</>
	);

	return (
		<Sheet
			permission="edit_schedule"
			title={title}
			subtitle={joinParts('Preview', ENGINE_LABELS[run?.engine])}
			footer={footer}
			isFullHeight
			// Closing discards the run, which must not race with its Apply.
			onClose={() => !isApplying && onClose()}
		>
			{error && <RunFailure error={error} onRetry={restartRun} />}
			{!error && !run?.proposal && (
				<RunProgress options={options} progressPercent={run?.progressPercent ?? 0} />
			)}
			{run?.proposal && (
				<ProposalView
					run={run}
					areOptionsDisabled={areOptionsDisabled}
					onOptionsChange={changeOptions}
				/>
			)}
		</Sheet>
	);
}
