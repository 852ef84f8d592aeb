const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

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
			'no-restricted-imports': [
				'error',
				{ name: 'date-fns', message: 'Import date-fns/<function>; the index bundles them all.' },
				{ name: 'lucide-react-native', message: 'Import lucide-react-native/icons/<name>.' },
			],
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
