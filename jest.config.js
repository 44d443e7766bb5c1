const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const ESM_PACKAGES = [
	'@borewit',
	'@plussub',
	'@shopify/flash-list',
	'@tokenizer',
	'encoding-sniffer',
	'@exodus/bytes',
	'entities',
	'media-typer',
	'music-metadata',
	'strtok3',
	'token-types',
	'win-guid',
].join('|')

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }

// Reanimated's Jest set-up leaves an animation frame pending, which reads globals after teardown.
// A worker process keeps the mode of its first project, so every project sets it.
const testEnvironmentOptions = { globalsCleanup: 'off' }

const createPhoneProject = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: 'react-native-reanimated/jest/resolver',
	testEnvironmentOptions,
	testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
	moduleNameMapper: {
		...moduleNameMapper,
		// The patched source that Metro bundles for phones. Jest would resolve the unpatched `main`.
		'^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
	},
	transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
		pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
	),
})

module.exports = {
	testTimeout: 120_000,
	projects: [
		{
			displayName: 'unit',
			testEnvironmentOptions,
			testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
			moduleNameMapper,
			transform: { '\\.[jt]s$': '<rootDir>/test/support/esbuildTransformer.js' },
			transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
		},
		createPhoneProject('ios'),
		createPhoneProject('android'),
	],
}
