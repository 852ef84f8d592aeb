import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { ApiError } from '@/api/ApiError';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { pressButton } from '@/dev/testing/controls';
import { renderScreen } from '@/dev/testing/rendering';

import { useRecordForm } from '../recordForm';

const SCHEMA = z.object({ name: z.string(), site: z.string() });
const RECORD = { id: 'cardiology', name: 'Cardiology', site: 'North' };
const FIELDS = {
	name: (name) => `The name is now ${name}`,
	site: (site) => `The site is now ${site}`,
};

function RecordSheet({ save, onClose }) {
	const form = useRecordForm(SCHEMA, RECORD, { fields: FIELDS });
	return (
		<EditorSheet title="Edit" form={form} onSubmit={form.guardSave(save)} onClose={onClose}>
			<FormField as={TextField} form={form} name="name" label="Name" />
			<FormField as={TextField} form={form} name="site" label="Site" />
		</EditorSheet>
	);
}

let save;
let onClose;

beforeEach(async () => {
	const currentValues = { name: 'Heart', site: 'South' };
	save = jest.fn().mockRejectedValueOnce(new ApiError({ code: 'form_stale', currentValues }));
	onClose = jest.fn();
	await renderScreen(<RecordSheet save={save} onClose={onClose} />);
	fireEvent.changeText(screen.getByLabelText('Name'), 'Renal');
	await pressButton('Save');
	await screen.findByText(/Not saved/);
});

it('sends the fields as they were when the form opened', () => {
	expect(save.mock.calls[0][0].seen).toEqual({ name: 'Cardiology', site: 'North' });
});

it('lists what changed after a refusal', () => {
	expect(screen.getByText(/The name is now Heart\s+• The site is now South/)).toBeOnTheScreen();
});

it('keeps the edited field and updates the other after a refusal', () => {
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renal');
	expect(screen.getByLabelText('Site')).toHaveDisplayValue('South');
});

it('asks before discarding the input after a refusal', async () => {
	await pressButton('Close');

	expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('sends the new values as seen with the next save', async () => {
	await pressButton('Save');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
	const seen = { name: 'Heart', site: 'South' };
	expect(save).toHaveBeenLastCalledWith({ name: 'Renal', site: 'South', seen });
});
