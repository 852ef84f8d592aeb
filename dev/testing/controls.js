import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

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
