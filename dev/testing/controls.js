import {
	fireEvent,
	fireEventAsync,
	isHiddenFromAccessibility,
	screen,
} from '@testing-library/react-native';

export const findButton = (name) => screen.findByRole('button', { name });

export const pressByRole = async (role, name) =>
	fireEventAsync.press(await screen.findByRole(role, { name }));

export const pressButton = (name) => pressByRole('button', name);

export async function pressTexts(...texts) {
	for (const text of texts) {
		fireEvent.press(await screen.findByText(text));
	}
}

const CONTROL_ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'adjustable'];

const isControl = ({ type, props }) =>
	typeof type === 'string' &&
	(type === 'TextInput' || CONTROL_ROLES.includes(props.role ?? props.accessibilityRole));

function findFirstText(node) {
	if (typeof node === 'string') {
		return node;
	}
	return node.props['aria-hidden'] ? null : node.children.map(findFirstText).find(Boolean);
}

const getControlName = (node) =>
	node.props['aria-label'] ?? node.props.accessibilityLabel ?? findFirstText(node);

/** Returns the label, or else the first text, of each control in the topmost sheet, menu or screen. */
export function listControlNames() {
	const scope = screen.UNSAFE_root.findAllByType('Modal').at(-1) ?? screen.UNSAFE_root;
	return scope
		.findAll(isControl)
		.filter((node) => !isHiddenFromAccessibility(node))
		.map(getControlName);
}
