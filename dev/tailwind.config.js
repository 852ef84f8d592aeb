const path = require('node:path');

const config = require('../tailwind.config');

const { content, theme } = config;

module.exports = {
	...config,
	content: { ...content, files: content.files.map((pattern) => path.posix.join('..', pattern)) },
	// In a browser, Tailwind's base styles color placeholders with gray.400.
	theme: { ...theme, colors: { ...theme.colors, gray: { 400: theme.colors.muted } } },
};
