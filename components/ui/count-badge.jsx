import { Badge } from './badge';

/** Reads "3 waiting" for `count` 3 and `suffix` "waiting". Absent if `count` is 0. */
export function CountBadge({ count = 0, suffix }) {
	if (count === 0) {
		return null;
	}
	return <Badge label={`${count} ${suffix}`} color="primaryForeground" className="bg-brand" />;
}
