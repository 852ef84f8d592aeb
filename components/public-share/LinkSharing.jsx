import { useRef } from 'react';

import ImageButtons from './ImageButtons';
import PublicLinkRow from './PublicLinkRow';
import QrCodeCard from './QrCodeCard';

/** The QR code of `url` under `caption`, with the ways to pass it on. */
export default function LinkSharing({ url, caption }) {
	const cardRef = useRef(null);
	return (
		<>
			<QrCodeCard ref={cardRef} url={url} caption={caption} />
			<PublicLinkRow url={url} />
			<ImageButtons viewRef={cardRef} />
		</>
	);
}
