import { ListRow } from '@/components/ui/list-row';
import { PickerRow } from '@/components/ui/picker-row';
import { Text } from '@/components/ui/text';
import { useGroupOptions } from '@/hooks/groups';

/** A PickerRow whose sheet needs the group options. The form can be saved without them. */
export default function GroupOptionsRow(props) {
	const { data, isError, refetch } = useGroupOptions();
	if (data) {
		return <PickerRow {...props} />;
	}
	return (
		<ListRow
			title={props.title}
			subtitle={isError && 'The choices didn’t load. Tap to try again.'}
			trailing={<Text className="text-muted">{props.valueLabel}</Text>}
			onPress={isError ? () => refetch() : undefined}
		/>
	);
}
