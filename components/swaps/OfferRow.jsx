import Megaphone from 'lucide-react-native/icons/megaphone';

import { RowGroup } from '@/components/ui/card';
import { IconCircle } from '@/components/ui/icon-circle';
import { ListRow } from '@/components/ui/list-row';
import { formatCount } from '@/lib/text';

/** The choice of asking all `recipientCount` available colleagues. Absent if there are none. */
export default function OfferRow({ recipientCount, as: Row = ListRow, ...props }) {
	return (
		recipientCount > 0 && (
			<RowGroup>
				<Row
					subtitle={`${formatCount(recipientCount, 'colleague')} can take it`}
					leading={<IconCircle icon={Megaphone} />}
					{...props}
				/>
			</RowGroup>
		)
	);
}
