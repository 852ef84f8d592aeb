const { LIGHT_PALETTE } = require('./constants/theme');

// The palette entry `warningSurface` is the class suffix `warning-surface`.
const colors = Object.fromEntries(
	Object.keys(LIGHT_PALETTE).map((name) => [
		name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`),
		`var(--${name})`,
	]),
);

module.exports = {
	content: { relative: true, files: ['./app/**/*.jsx', './components/**/*.{js,jsx}'] },
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Each weight of Inter is its own font family, so `font-bold` selects a family.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			...colors,
			white: '#FFFFFF',
			black: '#000000',
			transparent: 'transparent',
		},
		fontSize: {
			xs: ['11px', '14px'],
			sm: ['13px', '18px'],
			md: ['15px', '20px'],
			base: ['16px', '22px'],
			lg: ['17px', '22px'],
			xl: ['22px', '28px'],
			'2xl': ['26px', '32px'],
			'3xl': ['36px', '44px'],
		},
		extend: {
			fontFamily: {
				normal: ['Inter_400Regular'],
				medium: ['Inter_500Medium'],
				semibold: ['Inter_600SemiBold'],
				bold: ['Inter_700Bold'],
			},
			letterSpacing: { tight: '-0.5px' },
		},
	},
};
