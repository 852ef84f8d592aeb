import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useCancelDeletion, useDeletion } from '@/hooks/account';
import { useIsOnline } from '@/hooks/connectivity';
import { formatDate } from '@/lib/dates';
import { showErrorToast, showToast } from '@/state/toasts';

import DeletionAlert from './DeletionAlert';

function ScheduledDeletion({ erasureAt }) {
	const cancellation = useCancelDeletion();

	function cancelDeletion() {
		cancellation.mutateAsync().then(() => showToast('Your account will be kept'), showErrorToast);
	}

	return (
		<RowGroup>
			<ListRow
				title="Deletion requested"
				subtitle={`Your account will be erased on ${formatDate(erasureAt, 'MMMM d')}.`}
				leading={<Icon as={CalendarClock} color="destructive" size={22} />}
			/>
			<Button
				label="Cancel deletion"
				variant="link"
				className="min-h-[52px]"
				requiresNetwork
				isLoading={cancellation.isPending}
				onPress={cancelDeletion}
			/>
		</RowGroup>
	);
}

export default function DataDeletionSection() {
	const isOnline = useIsOnline();
	const { data: deletion, refetch } = useDeletion();
	const [isConfirming, setIsConfirming] = useState(false);

	function openConfirmation() {
		refetch({ throwOnError: true }).then(() => setIsConfirming(true), showErrorToast);
	}

	return (
		<Section title="Your data">
			{deletion?.isRequested ? (
				<ScheduledDeletion erasureAt={deletion.erasureAt} />
			) : (
				<RowGroup>
					<ListRow
						title="Request data deletion"
						subtitle="Erases your account after 14 days"
						titleClassName="text-destructive"
						leading={<Icon as={Trash} color="destructive" size={22} />}
						disabled={!isOnline}
						onPress={openConfirmation}
					/>
				</RowGroup>
			)}
			{isConfirming && deletion && (
				<DeletionAlert deletion={deletion} onClose={() => setIsConfirming(false)} />
			)}
		</Section>
	);
}
