import { useState } from 'react';

import { EditorSheet, SAVE_CANCELLED } from '@/components/ui/editor-sheet';
import { useSettingsPreviewRead } from '@/hooks/groups';

import SettingsReviewSheet from './SettingsReviewSheet';

const canSkipReview = (preview) => preview?.effectiveDate === null && preview.effects.length === 0;

/**
 * An EditorSheet for a `useRecordForm` form whose fields `datedNames` apply from a date. If one of
 * them has changed, Save first shows that date and the effects of `buildChange(values)`, which
 * returns a SettingsPreviewInput. `onSave` then also receives `effectiveDate` and `previewHash`.
 * The review is skipped if the change applies to every date and has no effects, as in a new group.
 */
export default function DatedEditorSheet({
	form,
	datedNames,
	buildChange,
	onSave,
	children,
	...sheetProps
}) {
	// `{ change, resolve }` while the review is open.
	const [review, setReview] = useState(null);
	const previewRead = useSettingsPreviewRead();

	/** Resolves to `{ effectiveDate, previewHash }`, or to null if the user cancels. */
	async function requestTiming(change) {
		const { preview, previewHash } = await previewRead.mutateAsync(change);
		if (canSkipReview(preview)) {
			return { effectiveDate: null, previewHash };
		}
		const timing = await new Promise((resolve) => setReview({ change, resolve }));
		setReview(null);
		return timing;
	}

	async function submitValues(values) {
		const { defaultValues } = form.formState;
		const hasDatedChange = datedNames.some(
			(name) => JSON.stringify(values[name]) !== JSON.stringify(defaultValues[name]),
		);
		if (!hasDatedChange) {
			return form.guardSave(onSave)(values);
		}
		const timing = await requestTiming(buildChange(values));
		return timing ? form.guardSave(onSave)({ ...values, ...timing }) : SAVE_CANCELLED;
	}

	return (
		<EditorSheet
			form={form}
			permission="manage_group"
			isFullHeight
			onSubmit={submitValues}
			{...sheetProps}
		>
			{children}
			{review && (
				<SettingsReviewSheet
					change={review.change}
					onConfirm={review.resolve}
					onClose={() => review.resolve(null)}
				/>
			)}
		</EditorSheet>
	);
}
