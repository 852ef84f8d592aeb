import { act, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, useState } from 'react';
import { z } from 'zod';

import { ConfirmationAlert } from '@/components/ui/confirmation-alert';
import { EditorSheet } from '@/components/ui/editor-sheet';
import { Sheet } from '@/components/ui/sheet';
import CurrentGroupProvider from '@/context/CurrentGroupProvider';
import { buildGroup } from '@/dev/testing/groups';
import { renderScreen } from '@/dev/testing/rendering';

import { useSchemaForm } from '../schemaForm';

function FormSheet(props) {
	return <EditorSheet form={useSchemaForm(z.object({}), {})} {...props} />;
}

function DialogHost({ Dialog, ref }) {
	const [permissions, setPermissions] = useState(['edit_schedule', 'manage_members']);
	const [isOpen, setIsOpen] = useState(true);
	useImperativeHandle(ref, () => ({ setPermissions }));
	return (
		<CurrentGroupProvider group={{ ...buildGroup(), permissions }}>
			{isOpen && (
				<Dialog title="Edit day" permission="edit_schedule" onClose={() => setIsOpen(false)} />
			)}
		</CurrentGroupProvider>
	);
}

async function changePermissions(Dialog, permissions) {
	const hostRef = createRef();
	await renderScreen(<DialogHost Dialog={Dialog} ref={hostRef} />);
	await act(async () => hostRef.current.setPermissions(permissions));
}

it.each([
	['Sheet', Sheet],
	['EditorSheet', FormSheet],
	['ConfirmationAlert', ConfirmationAlert],
])('closes %s with a toast when its permission is lost', async (_, Dialog) => {
	await changePermissions(Dialog, ['manage_members']);

	expect(screen.queryByText('Edit day')).not.toBeOnTheScreen();
	expect(await screen.findByText('Your role in this group has changed')).toBeOnTheScreen();
});

it('keeps a sheet open when another permission is lost', async () => {
	await changePermissions(Sheet, ['edit_schedule']);

	expect(screen.getByText('Edit day')).toBeOnTheScreen();
});
