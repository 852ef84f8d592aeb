import { useRef } from 'react';

import { Callout } from '@/components/ui/callout';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { usePublicLink } from '@/hooks/publicLink';

import ImageButtons from './ImageButtons';
import OwnerControls from './OwnerControls';
import PublicLinkRow from './PublicLinkRow';
import QrCodeCard, { QrCodeSkeleton } from './QrCodeCard';

export default function PublicShareScreen() {
	const { activePositions, hasPermission } = useCurrentGroup();
	const linkQuery = usePublicLink();
	const cardRef = useRef(null);
	return (
		<Screen title="Public schedule" backHref="/more" query={linkQuery}>
			<QueryView query={linkQuery} skeleton={<QrCodeSkeleton />}>
				{({ url, callInLine }) => (
					<ScrollContent className="gap-3 py-4" onRefresh={linkQuery.refetch}>
						{!activePositions.some((position) => position.isPublic) && (
							<Callout
								variant="warning"
								message="No position is public, so the page shows no names. The Owner can change this in Group settings."
							/>
						)}
						<QrCodeCard ref={cardRef} url={url} />
						<PublicLinkRow url={url} />
						<ImageButtons viewRef={cardRef} />
						{hasPermission('manage_group') && <OwnerControls callInLine={callInLine} />}
					</ScrollContent>
				)}
			</QueryView>
		</Screen>
	);
}
