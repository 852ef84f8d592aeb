import Hospital from 'lucide-react-native/icons/hospital';

import { Badge } from '@/components/ui/badge';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { ROLE_LABELS } from '@/constants/roles';

export default function GroupRow({ group, onPress }) {
	return (
		<ListRow
			title={group.name}
			subtitle={group.site}
			leading={<IconCircle icon={Hospital} />}
			trailing={<Badge label={ROLE_LABELS[group.role]} className="bg-background" />}
			onPress={onPress}
		>
			{group.isCovering && <Text variant="caption">Covering</Text>}
		</ListRow>
	);
}
