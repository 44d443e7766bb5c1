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

const createPhoneProject = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: 'react-native-reanimated/jest/resolver',
	// Reanimated's Jest set-up leaves an animation frame pending, which reads globals after teardown.
	testEnvironmentOptions: { globalsCleanup: 'off' },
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
			testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
			moduleNameMapper,
			transform: { '\\.[jt]s$': '<rootDir>/test/support/esbuildTransformer.js' },
			transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
		},
		createPhoneProject('ios'),
		createPhoneProject('android'),
	],
}
