import { Screen } from '@/components/ui/screen';

export default function InviteAcceptScreen() {
	return <Screen title="Invite" />;
}
