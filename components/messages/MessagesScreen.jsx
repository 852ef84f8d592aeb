import { Screen } from '@/components/ui/screen';

export default function MessagesScreen() {
	return <Screen title="Messages" />;
}
