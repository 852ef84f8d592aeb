export const LIGHT_PALETTE = {
	background: '#FFFFFF',
	card: '#F2F2F7',
	raised: '#FFFFFF',
	weekend: '#F8F8FB',
	border: '#E5E5EA',
	outline: '#8A8A8F',
	foreground: '#0A0A0A',
	muted: '#6B6B70',
	primary: '#171717',
	primaryForeground: '#FFFFFF',
	brand: '#0A6FDB',
	tint: '#0066D6',
	success: '#147A3A',
	warning: '#92400E',
	warningSurface: '#FEF3C7',
	destructive: '#D0281E',
	destructiveSurface: '#FEF2F2',
};

export const DARK_PALETTE = {
	background: '#1C1C1E',
	card: '#2C2C2E',
	raised: '#5A5A5E',
	weekend: '#232325',
	border: '#3A3A3C',
	outline: '#8A8A8F',
	foreground: '#FFFFFF',
	muted: '#A1A1A6',
	primary: '#0A6FDB',
	primaryForeground: '#FFFFFF',
	brand: '#0A6FDB',
	tint: '#4DA3FF',
	success: '#30D158',
	warning: '#FBBF24',
	warningSurface: '#3D3011',
	destructive: '#FF6961',
	destructiveSurface: '#3B1D1C',
};

/** Keyed by the color that the server stores. `light` and `dark` are the hue's 100 and 800 tones. */
export const MEMBER_COLORS = {
	'#2563EB': { name: 'Blue', light: '#DBEAFE', dark: '#1E40AF' },
	'#C2410C': { name: 'Orange', light: '#FFEDD5', dark: '#9A3412' },
	'#0F766E': { name: 'Teal', light: '#CCFBF1', dark: '#115E59' },
	'#BE185D': { name: 'Pink', light: '#FCE7F3', dark: '#9D174D' },
	'#7C3AED': { name: 'Violet', light: '#EDE9FE', dark: '#5B21B6' },
	'#A16207': { name: 'Yellow', light: '#FEF9C3', dark: '#854D0E' },
	'#4D7C0F': { name: 'Lime', light: '#ECFCCB', dark: '#3F6212' },
	'#475569': { name: 'Slate', light: '#E2E8F0', dark: '#1E293B' },
	'#0E7490': { name: 'Cyan', light: '#CFFAFE', dark: '#155E75' },
	'#A21CAF': { name: 'Fuchsia', light: '#FAE8FF', dark: '#86198F' },
	'#15803D': { name: 'Green', light: '#DCFCE7', dark: '#166534' },
	'#4338CA': { name: 'Indigo', light: '#E0E7FF', dark: '#3730A3' },
};

export const RAISED_SHADOW = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.16)' };
export const FLOATING_SHADOW = { boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)' };

/** The largest system text scale for labels in a box of fixed size, such as a chip or a tab. */
export const COMPACT_FONT_SCALE = 1.2;
