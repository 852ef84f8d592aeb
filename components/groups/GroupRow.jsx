import Hospital from 'lucide-react-native/icons/hospital';

import { Badge } from '@/components/ui/badge';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { ROLE_LABELS } from '@/constants/roles';
import { joinParts } from '@/lib/text';

export default function GroupRow({ group, onPress }) {
	return (
		<ListRow
			title={group.name}
			subtitle={joinParts(group.site, group.isCovering && 'Covering')}
			leading={<IconCircle icon={Hospital} />}
			trailing={<Badge label={ROLE_LABELS[group.role]} className="bg-background" />}
			onPress={onPress}
		/>
	);
}
