import Share from 'lucide-react-native/icons/share';

import { Button } from '@/components/ui/button';
import { useShareExport } from '@/hooks/exports';

/** `params` selects the dates, and `periodLabel` names them in the file name. */
export default function ShareScheduleButton({ label, extension, params, periodLabel }) {
	const sharing = useShareExport();
	const description = `call ${periodLabel}`;
	return (
		<Button
			label={label}
			icon={Share}
			requiresNetwork
			isLoading={sharing.isPending}
			onPress={() => sharing.mutate({ kind: 'schedule', extension, params, description })}
		/>
	);
}
