import { useSelector } from '@legendapp/state/react';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { playSelectionHaptic } from '@/services/haptics';
import { drafts$ } from '@/state/messages';

const MAX_BODY_LENGTH = 1000;
const COUNTER_THRESHOLD = 100;

export default function MessageComposer({ onSend }) {
	const { groupId } = useCurrentGroup();
	const draft = useSelector(drafts$[groupId]) ?? '';
	const body = draft.trim();
	// Counted in code points, as on the server. `maxLength` would silently truncate pasted text.
	const remainingCount = MAX_BODY_LENGTH - [...body].length;
	const isTooLong = remainingCount < 0;

	function handleSend() {
		playSelectionHaptic();
		drafts$[groupId].set('');
		onSend(body);
	}

	return (
		<View className="gap-1.5 border-t border-border py-2 pl-4 pr-2">
			<View className="flex-row items-end gap-1">
				<View className="flex-1">
					<TextField
						multiline
						aria-label="Message"
						placeholder="Message the group"
						value={draft}
						onChange={(text) => drafts$[groupId].set(text)}
						className="max-h-32 min-h-11 rounded-[22px] px-4 py-[11px]"
					/>
				</View>
				<IconButton
					icon={ArrowUp}
					label="Send"
					color="primaryForeground"
					size={20}
					circleClassName="h-[38px] w-[38px] bg-primary"
					disabled={!body || isTooLong}
					requiresNetwork
					onPress={handleSend}
				/>
			</View>
			<View className="flex-row items-center gap-1.5 px-2">
				<Icon as={ShieldAlert} color="muted" size={14} />
				<Text variant="caption" className="flex-1">
					Leave out patient information.
				</Text>
				{remainingCount <= COUNTER_THRESHOLD && (
					<Text variant="caption" className={isTooLong && 'font-semibold text-destructive'}>
						{isTooLong ? `${-remainingCount} over limit` : `${remainingCount} left`}
					</Text>
				)}
			</View>
		</View>
	);
}
