import { formatLeavePeriod, formatSharePercent, formatSharePeriod } from '@/lib/callShares';

import { useReplaceCallShares } from './members';
import { useRecordForm } from './recordForm';

const describeShare = (share, index, shares) =>
	`${formatSharePercent(share.percent)} (${formatSharePeriod(shares, index)})`;

const FIELDS = {
	baseCallShares: (shares) => `The share is now ${shares.map(describeShare).join('; ')}`,
	leaves: (leaves) =>
		leaves.length > 0
			? `They are now on leave ${leaves.map(formatLeavePeriod).join('; ')}`
			: 'They now have no leave',
};

/**
 * A form for one of the member's shares or leaves. `buildSave(edit)` returns a submit handler;
 * `edit(values, { callShares, leaves })` returns the list that it changes.
 */
export function useCallShareForm(schema, member, initialValues) {
	const replacement = useReplaceCallShares();
	const form = useRecordForm(schema, member, { fields: FIELDS, buildValues: () => initialValues });
	const buildSave = (edit) =>
		form.guardSave(({ seen, ...values }) => {
			const lists = { callShares: seen.baseCallShares, leaves: seen.leaves };
			return replacement.mutateAsync({
				memberId: member.id,
				seen,
				...lists,
				...edit(values, lists),
			});
		});
	return { form, buildSave };
}
