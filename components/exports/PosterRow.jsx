import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { usePalette } from '@/context/PaletteProvider';
import { useIsOnline } from '@/hooks/connectivity';
import { useShareExport } from '@/hooks/exports';

const POSTER_EXPORT = { kind: 'poster', extension: 'pdf', description: 'on-call poster' };

export default function PosterRow() {
	const palette = usePalette();
	const isOnline = useIsOnline();
	const sharing = useShareExport();
	return (
		<ListRow
			title="QR code poster"
			subtitle="Scan it to see who is on call now"
			leading={<IconCircle icon={QrCode} />}
			trailing={
				sharing.isPending ? (
					<ActivityIndicator aria-hidden color={palette.tint} />
				) : (
					<Icon as={Share} color="tint" size={18} />
				)
			}
			aria-busy={sharing.isPending}
			disabled={!isOnline || sharing.isPending}
			onPress={() => sharing.mutate(POSTER_EXPORT)}
		/>
	);
}
