import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { pressButton } from '@/dev/testing/controls';
import { renderScreen, setIsOnline } from '@/dev/testing/rendering';
import { useSchemaForm } from '@/hooks/schemaForm';

import { EditorSheet } from '../editor-sheet';
import { FormField } from '../form-field';
import { TextField } from '../text-field';

const nameSchema = z.object({ name: z.string().min(2, 'Too short') });

function NameSheet(props) {
	const form = useSchemaForm(nameSchema, { name: '' });
	return (
		<EditorSheet title="Rename" form={form} {...props}>
			<FormField as={TextField} form={form} name="name" label="Name" />
		</EditorSheet>
	);
}

async function enterName(name, onSubmit = jest.fn()) {
	const onClose = jest.fn();
	await renderScreen(<NameSheet onSubmit={onSubmit} onClose={onClose} />);
	fireEvent.changeText(screen.getByLabelText('Name'), name);
	return { onSubmit, onClose };
}

it('closes after a successful submit', async () => {
	const { onClose } = await enterName('Ada');

	await pressButton('Save');

	await waitFor(() => expect(onClose).toHaveBeenCalled());
});

it('shows a field error instead of submitting invalid input', async () => {
	const { onSubmit } = await enterName('A');

	await pressButton('Save');

	expect(await screen.findByText('Too short')).toBeOnTheScreen();
	expect(onSubmit).not.toHaveBeenCalled();
});

it('keeps the input when the submit fails', async () => {
	await enterName('Ada', jest.fn().mockRejectedValue({ code: 'month_locked' }));

	await pressButton('Save');

	expect(await screen.findByText('Month is locked')).toBeOnTheScreen();
	expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ada');
});

it('asks before closing with unsaved changes', async () => {
	const { onClose } = await enterName('Ada');

	await pressButton('Close');

	expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
	expect(onClose).not.toHaveBeenCalled();
});

it('disables Save while offline', async () => {
	await enterName('Ada');

	setIsOnline(false);

	expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
