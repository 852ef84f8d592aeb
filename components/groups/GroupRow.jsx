import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { ROLE_LABELS } from '@/constants/roles';
import { joinParts } from '@/lib/text';

import GroupIcon from './GroupIcon';

export default function GroupRow({ group, onPress }) {
	return (
		<ListRow
			title={group.name}
			subtitle={joinParts(group.site, group.isCovering && 'Covering')}
			leading={<GroupIcon />}
			trailing={<Badge label={ROLE_LABELS[group.role]} className="bg-background" />}
			onPress={onPress}
		/>
	);
}
