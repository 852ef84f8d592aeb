import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { formatCount } from '@/lib/text';

/** The names that the server read from the typed text, each of which becomes one member. */
export default function ReadNameList({ names }) {
	return (
		<Section
			title={`Read as ${formatCount(names.length, 'person', 'people')}`}
			hint="If one is wrong, put it on a line of its own, first name first."
		>
			<RowGroup>
				{names.map((name, index) => (
					<ListRow key={index} title={name} className="min-h-11" />
				))}
			</RowGroup>
		</Section>
	);
}
