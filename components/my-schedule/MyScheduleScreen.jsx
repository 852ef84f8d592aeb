import { Screen } from '@/components/ui/screen';

export default function MyScheduleScreen() {
	return <Screen title="My schedule" />;
}
