import { Portal, PortalHost } from '@rn-primitives/portal';
import { vars } from 'nativewind';
import { createContext, use, useEffect, useId, useMemo, useRef, useState } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { usePalette } from '@/context/PaletteProvider';

import { ToastHost } from './toast';

const OverlayStackContext = createContext(null);

/** `closeRefs` holds the `onClose` of each open Overlay of a window, the topmost last. */
function useOverlayStack({ isModal }) {
	const hostName = useId();
	const [closeRefs, setCloseRefs] = useState([]);
	return { hostName, isModal, closeRefs, setCloseRefs };
}

// `aria-modal` is not enough: VoiceOver applies it to sibling views only, and TalkBack ignores it.
function Layer({ isCovered, ...props }) {
	return (
		<View
			collapsable={false}
			accessibilityElementsHidden={isCovered}
			importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
			{...props}
		/>
	);
}

function WindowRoot({ stack, children }) {
	const palette = usePalette();
	const colorVariables = useMemo(() => vars(palette), [palette]);
	return (
		<GestureHandlerRootView>
			<View className="flex-1 overflow-hidden" style={colorVariables}>
				<OverlayStackContext value={stack}>
					<Layer isCovered={stack.closeRefs.length > 0} className="flex-1">
						{children}
					</Layer>
					<PortalHost name={stack.hostName} />
				</OverlayStackContext>
				<ToastHost />
			</View>
		</GestureHandlerRootView>
	);
}

/** Provides the color variables, gesture handling, and the hosts of dialogs, menus and toasts. */
export function OverlayRoot({ children }) {
	return <WindowRoot stack={useOverlayStack({ isModal: false })}>{children}</WindowRoot>;
}

/** Renders `children` above the current window's content, with the contexts of that window's root. */
export function Overlay({ onClose, children }) {
	const name = useId();
	const closeRef = useRef(onClose);
	const { hostName, closeRefs, setCloseRefs } = use(OverlayStackContext);

	useEffect(() => {
		closeRef.current = onClose;
	});

	useEffect(() => {
		Keyboard.dismiss();
		setCloseRefs((refs) => [...refs, closeRef]);
		return () => setCloseRefs((refs) => refs.filter((ref) => ref !== closeRef));
	}, [setCloseRefs]);

	return (
		<Portal name={name} hostName={hostName}>
			<Layer
				key={name}
				isCovered={closeRefs.slice(0, -1).some((ref) => ref === closeRef)}
				className="absolute inset-0"
			>
				{children}
			</Layer>
		</Portal>
	);
}

function NativeModal({ label, onClose, children }) {
	const stack = useOverlayStack({ isModal: true });

	// Android sends Back to the Modal, and not to the BackHandler of a dialog inside it.
	function closeTopLayer() {
		const closeLayer = stack.closeRefs.at(-1)?.current ?? onClose;
		closeLayer();
	}

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			aria-label={label}
			onRequestClose={closeTopLayer}
		>
			<WindowRoot stack={stack}>{children}</WindowRoot>
		</Modal>
	);
}

/**
 * A transparent window over the whole screen. On iOS a nested one is an Overlay of the outer one:
 * when nested Modals unmount together, the outer one stays on screen and blocks every touch.
 */
export function ModalWindow(props) {
	const { isModal } = use(OverlayStackContext);
	return isModal && Platform.OS === 'ios' ? <Overlay {...props} /> : <NativeModal {...props} />;
}
