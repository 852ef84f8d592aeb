const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory imports only from its own layer and from later ones.
const LAYERS = [
	['dev'],
	['app'],
	['components'],
	['hooks', 'context'],
	['services'],
	['state'],
	['api'],
	['lib', 'schemas', 'constants'],
];
const IMPORT_ZONES = [
	...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
	{ target: ['app', 'components'], from: 'api', message: 'Send requests through a hook.' },
	{ target: 'components/ui', from: 'components', except: ['./ui'] },
];
const BARREL_IMPORTS = [
	{ name: 'date-fns', message: 'Import date-fns/<function>; the index bundles them all.' },
	{ name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
];
const IMPURE_PACKAGES = {
	regex: '^(react|@react-native|@tanstack|@legendapp|axios|expo(?!-localization))',
	message: 'This directory has no React and no I/O; use hooks/, services/ or state/.',
};

module.exports = defineConfig([
	globalIgnores(['**/dist/', '**/.expo/', 'server/', 'api/schema.d.ts', 'test-results/']),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
		rules: {
			'import/order': [
				'error',
				{
					groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '@/**', group: 'internal' }],
					pathGroupsExcludedImportTypes: [],
					alphabetize: { order: 'asc', caseInsensitive: true },
					'newlines-between': 'always',
				},
			],
			'no-nested-ternary': 'error',
			'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
		},
	},
	{
		files: LAYERS.flat().map((directory) => `${directory}/**/*.{js,jsx}`),
		ignores: ['**/__tests__/**'],
		rules: {
			'import/no-cycle': ['error', { ignoreExternal: true }],
			'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
		},
	},
	{
		files: LAYERS.at(-1).map((directory) => `${directory}/**/*.js`),
		ignores: ['**/__tests__/**'],
		rules: {
			'no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns: [IMPURE_PACKAGES] }],
		},
	},
	{
		files: ['*.config.js', 'dev/**', 'e2e/**'],
		languageOptions: { globals: globals.node },
	},
	{
		files: ['**/__tests__/**', 'dev/testing/**'],
		languageOptions: { globals: globals.jest },
	},
]);
