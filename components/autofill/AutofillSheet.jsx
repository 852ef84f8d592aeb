import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { DiscardAlert } from '@/components/ui/discard-alert';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Sheet } from '@/components/ui/sheet';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useApplyAutofillRun, useAutofillRun } from '@/hooks/autofill';
import { useIsOnline } from '@/hooks/connectivity';
import {
	describeAppliedRun,
	formatEngine,
	formatMonthRange,
	formatOverwritten,
	isDestructive,
} from '@/lib/autofill/outcome';
import { trimPins } from '@/lib/autofill/pins';
import { formatApiError } from '@/lib/errors';
import { joinParts } from '@/lib/text';
import { showToast } from '@/state/toasts';

import PinsRow from './PinsRow';
import ProposalView from './ProposalView';
import RunOptions from './RunOptions';
import RunProgress from './RunProgress';

const DEFAULT_OPTIONS = { monthCount: 1, replacesAll: false, fillsPastDays: null, pins: [] };

const isProposalOutdated = (error) => ['proposal_stale', 'run_not_found'].includes(error.code);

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
	const { hasPermission } = useCurrentGroup();
	const [options, setOptions] = useState({ ...DEFAULT_OPTIONS, month });
	// Stored here so that the displayed month and position persist across runs.
	const [selection, setSelection] = useState({ month, positionId: null });
	const [openAlertName, setOpenAlertName] = useState(null);
	const { run, error } = useAutofillRun(options);
	const proposal = run?.proposal;
	const applyMutation = useApplyAutofillRun();
	const isApplying = applyMutation.isPending;
	const areOptionsDisabled = !useIsOnline() || isApplying;

	const restartRun = () => setOptions({ ...options });
	const closeAlert = () => setOpenAlertName(null);

	function changeOptions(changes) {
		applyMutation.reset();
		setOptions((currentOptions) => trimPins({ ...currentOptions, ...changes }));
	}

	function applyProposal() {
		applyMutation.mutate(run.id, {
			onSuccess: (appliedRun) => {
				const { message, type } = describeAppliedRun(proposal, appliedRun);
				showToast(message, type);
				onClose();
			},
			onError: (applyError) => isProposalOutdated(applyError) && restartRun(),
		});
	}

	function requestClose() {
		// Closing discards the run, which must not race with its Apply.
		if (isApplying) {
			return;
		}
		if (options.pins.length > 0 && hasPermission('edit_schedule')) {
			setOpenAlertName('discard');
		} else {
			onClose();
		}
	}

	const footer = (
		<>
			{applyMutation.isError && !error && <ApplyFailure error={applyMutation.error} />}
			<View>
				<PinsRow pins={options.pins} disabled={areOptionsDisabled} onChange={changeOptions} />
				<RunOptions options={options} disabled={areOptionsDisabled} onChange={changeOptions} />
			</View>
			<View className="flex-row gap-2">
				<Button
					label="Discard"
					variant="secondary"
					className="flex-1"
					disabled={isApplying}
					onPress={requestClose}
				/>
				<Button
					label="Apply"
					className="flex-1"
					requiresNetwork
					disabled={!proposal?.changedCount}
					isLoading={isApplying}
					onPress={() => (isDestructive(proposal) ? setOpenAlertName('apply') : applyProposal())}
				/>
			</View>
		</>
	);

	return (
		<Sheet
			permission="edit_schedule"
			title={formatMonthRange(options)}
			subtitle={joinParts('Preview', proposal && formatEngine(run))}
			footer={footer}
			isFullHeight
			onClose={requestClose}
		>
			{error && <RunFailure error={error} onRetry={restartRun} />}
			{!error && !proposal && (
				<RunProgress options={options} progressPercent={run?.progressPercent ?? 0} />
			)}
			{proposal && (
				<ProposalView
					run={run}
					pins={options.pins}
					selection={selection}
					areOptionsDisabled={areOptionsDisabled}
					onSelectionChange={(changes) => setSelection({ ...selection, ...changes })}
					onOptionsChange={changeOptions}
				/>
			)}
			{openAlertName === 'apply' && proposal && (
				<ConfirmationAlert
					title="Overwrite these calls?"
					message={`${formatOverwritten(proposal)}. You can undo it in History.`}
					confirmLabel="Overwrite"
					isDestructive
					onConfirm={applyProposal}
					onClose={closeAlert}
				/>
			)}
			{openAlertName === 'discard' && <DiscardAlert onConfirm={onClose} onClose={closeAlert} />}
		</Sheet>
	);
}
