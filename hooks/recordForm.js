import { useState } from 'react';

import { ApiError } from '@/api/ApiError';
import { mergeFormValues } from '@/lib/formMerging';

import { useSchemaForm } from './schemaForm';

const pickFields = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

/**
 * A `useSchemaForm` that edits `record`, a response of the server, and cannot overwrite a change
 * that the user has not seen. Submit through `form.guardSave(save)`, which adds `seen` to the values.
 * If the server refuses, the form takes the new values of the fields that the user has not edited,
 * and the error lists what changed. The next save then succeeds.
 *
 * - `fields` maps each field of `record` that a save replaces to `(current, previous) => sentence`.
 * - `buildValues(seen)` returns the form's values, if they are not those fields themselves.
 * - `setNames` lists the form's arrays whose order has no meaning.
 */
export function useRecordForm(schema, record, { fields, buildValues = (seen) => seen, setNames }) {
	const [seen, setSeen] = useState(() => pickFields(record, Object.keys(fields)));
	const form = useSchemaForm(schema, buildValues(seen));

	function mergeCurrentValues(currentValues) {
		const newSeen = { ...seen, ...currentValues };
		const current = buildValues(newSeen);
		const versions = { base: buildValues(seen), edited: form.getValues(), current };
		form.reset(current);
		form.reset(mergeFormValues(versions, setNames), { keepDefaultValues: true });
		setSeen(newSeen);
	}

	const describeChanges = (currentValues) =>
		Object.entries(currentValues).map(([name, value]) => fields[name](value, seen[name]));

	const guardSave = (save) => async (values) => {
		try {
			return await save({ ...values, seen });
		} catch (error) {
			if (error.code !== 'form_stale') {
				throw error;
			}
			mergeCurrentValues(error.currentValues);
			const changes = [...new Set(describeChanges(error.currentValues))];
			throw new ApiError({ ...error, detail: error.message, parameters: { changes } });
		}
	};

	return { ...form, guardSave };
}
