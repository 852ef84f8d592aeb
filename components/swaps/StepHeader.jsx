import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';

import { Callout } from '@/components/ui/callout';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { formatCallDates } from '@/lib/swaps';

import CoverNotes from './CoverNotes';

export default function StepHeader({ title, call, onBack }) {
	return (
		<>
			<View className="-ml-3 flex-row items-center">
				<IconButton icon={ChevronLeft} label="Back to colleagues" onPress={onBack} />
				<Text variant="header" role="heading" className="flex-1">
					{title}
				</Text>
			</View>
			<Callout message={`${formatCallDates(call)} stays yours until the swap goes through.`} />
			<CoverNotes calls={[call]} />
		</>
	);
}
