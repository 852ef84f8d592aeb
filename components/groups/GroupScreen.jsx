import { Screen } from '@/components/ui/screen';
import { useGroupLabel } from '@/hooks/groupLabel';

/** A Screen whose header names the current group for a member of several. */
export default function GroupScreen(props) {
	return <Screen subtitle={useGroupLabel()} {...props} />;
}
