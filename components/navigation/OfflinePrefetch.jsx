import { usePublicLink } from '@/hooks/publicLink';
import { useTalliesPrefetch } from '@/hooks/tallies';

/** Loads the current group's screens that show offline, without waiting for a visit to them. */
export default function OfflinePrefetch() {
	usePublicLink();
	useTalliesPrefetch();
	return null;
}
