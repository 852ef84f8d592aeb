const TRANSFORMED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'@?expo',
	'@rn-primitives',
	'nativewind',
	'standard-navigation',
];

function buildProject(platform) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
		modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
		setupFilesAfterEnv: ['<rootDir>/dev/testing/nativeMocks.js'],
		moduleNameMapper: {
			'\\.css$': '<rootDir>/dev/testing/emptyModule.js',
			'^@/(.*)$': '<rootDir>/$1',
			'^lucide-react-native/icons/(.*)$':
				'<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
			'^react-native-reanimated/mock$': '<rootDir>/dev/testing/actualReanimated.js',
		},
		transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
	};
}

module.exports = {
	projects: ['ios', 'android'].map(buildProject),
	globalSetup: '<rootDir>/dev/testing/compileStylesheet.js',
	testTimeout: 60_000,
};
