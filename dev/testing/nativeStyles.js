import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

// NativeWind ignores class names under Jest unless its components and the stylesheet are registered.
setupAllComponents();

beforeEach(() => registerCSS(process.env.NATIVE_STYLESHEET, { inlineRem: 16 }));
