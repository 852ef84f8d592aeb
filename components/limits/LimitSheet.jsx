import { useWatch } from 'react-hook-form';

import { Card } from '@/components/ui/card';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Text } from '@/components/ui/text';
import { useCurrentGroup } from '@/context/CurrentGroupProvider';
import { useCreateLimit, useUpdateLimit } from '@/hooks/limits';
import { useRecordForm } from '@/hooks/recordForm';
import { formatDays } from '@/lib/dayTypes';
import { formatLimit, formatLimitAmount } from '@/lib/limits';
import { formatList } from '@/lib/text';
import { limitSchema } from '@/schemas/limit';

import LimitFields from './LimitFields';

// The API's empty list selects all, also those who are added later. The form lists them.
const expandIds = (ids, items) =>
	items.map(({ id }) => id).filter((id) => ids.length === 0 || ids.includes(id));

const collapseIds = (ids, items) => (items.every(({ id }) => ids.includes(id)) ? [] : ids);

const buildFields = ({ getMember, positionsById }) => ({
	memberIds: (ids) =>
		`It now applies to ${formatList(ids.map((id) => getMember(id).displayName)) || 'everyone'}`,
	maxCount: (maxCount) => `The maximum is now ${maxCount}`,
	unit: (unit) => `It now counts ${unit}`,
	period: (period) => `The period is now set in ${period.replace(/s?$/, 's')}`,
	periodLength: (length) => `The length of the period is now ${length ?? 1}`,
	positionIds: (ids) =>
		`It now counts ${formatList(ids.map((id) => positionsById[id]?.name ?? '…')) || 'all positions'}`,
	days: (days) => `It now counts ${formatDays(days) || 'every day'}`,
});

/** Edits `limit`, or adds it if it has no id. `asksForMembers` starts without any member. */
export default function LimitSheet({ limit, asksForMembers = false, onClose }) {
	const currentGroup = useCurrentGroup();
	const { activeMembers, activePositions } = currentGroup;
	const creation = useCreateLimit();
	const update = useUpdateLimit();

	const convertIds = (values, convertList) => ({
		...values,
		memberIds: convertList(values.memberIds, activeMembers),
		positionIds: convertList(values.positionIds, activePositions),
	});
	const form = useRecordForm(limitSchema, limit, {
		fields: buildFields(currentGroup),
		buildValues: (seen) => ({
			...convertIds(seen, expandIds),
			...(asksForMembers && { memberIds: [] }),
		}),
		setNames: ['memberIds', 'positionIds', 'days'],
	});
	const values = useWatch({ control: form.control });
	const draft = convertIds(values, collapseIds);
	const sentence =
		values.memberIds.length > 0
			? formatLimit(draft, currentGroup)
			: `The members you choose take ${formatLimitAmount(draft, currentGroup)}`;

	const saveLimit = limit.id
		? form.guardSave((input) => update.mutateAsync({ limitId: limit.id, ...input }))
		: creation.mutateAsync;

	return (
		<EditorSheet
			title={limit.id ? 'Edit limit' : 'Add limit'}
			form={form}
			permission="manage_group"
			isFullHeight
			onSubmit={(input) => saveLimit(convertIds(input, collapseIds))}
			onClose={onClose}
		>
			<Card>
				<Text variant="header" aria-live="polite">
					{sentence}
				</Text>
			</Card>
			<LimitFields form={form} />
		</EditorSheet>
	);
}
