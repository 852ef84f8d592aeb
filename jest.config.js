const TRANSFORMED_PACKAGES = [
	'(jest-)?react-native',
	'@react-native',
	'@?expo',
	'@rn-primitives',
	'nativewind',
	'standard-navigation',
];

const ALL_TESTS = ['**/__tests__/**/*.test.{js,jsx}'];
// The tests of code that reads `Platform`, and the navigator, which imports every screen.
const PLATFORM_SPECIFIC_TESTS = [
	'<rootDir>/components/navigation/__tests__/RootNavigator.test.jsx',
	'<rootDir>/components/ui/__tests__/sheet.test.jsx',
	'<rootDir>/hooks/__tests__/notices.test.jsx',
	'<rootDir>/services/__tests__/noticeDelivery.test.js',
];

function buildProject(platform, testMatch) {
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		testMatch,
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
	projects: [buildProject('ios', ALL_TESTS), buildProject('android', PLATFORM_SPECIFIC_TESTS)],
	globalSetup: '<rootDir>/dev/testing/compileStylesheet.js',
	// A worker retains about 100 MB for each file; one with a large heap misses Jest's exit deadline.
	workerIdleMemoryLimit: '700MB',
	maxWorkers: '100%',
	testTimeout: 60_000,
};
