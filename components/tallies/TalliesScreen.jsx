import { Screen } from '@/components/ui/screen';

export default function TalliesScreen() {
	return <Screen title="Tallies" />;
}
