const expoConfig = require('eslint-config-expo/flat')
const { defineConfig } = require('eslint/config')
const typescript = require('typescript-eslint')

// A layer imports only from itself and from the layers after it.
const LAYERS = [
	['start.tsx'],
	['app'],
	['components'],
	['hooks'],
	['store'],
	['service'],
	['helpers'],
	['styles', 'locales', 'types', 'constants'],
].map((names) => names.map((name) => `./src/${name}`))

const layerZones = LAYERS.slice(1).map((target, index) => ({
	target,
	from: LAYERS.slice(0, index + 1).flat(),
}))

module.exports = defineConfig([
	{ ignores: ['ios', 'android', '**/dist', '**/.expo', 'test-results', '**/expo-env.d.ts'] },
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
	},
	{
		files: ['**/*.js'],
		languageOptions: { globals: { __dirname: 'readonly' } },
	},
	{
		files: ['**/*.{ts,tsx}'],
		rules: {
			...typescript.configs.recommended.at(-1).rules,
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ ignoreRestSiblings: true, argsIgnorePattern: '^_' },
			],
			'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
		},
	},
	{
		files: ['index.ts', 'src/**/*.{ts,tsx}', 'modules/**/*.ts'],
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			'@typescript-eslint/no-floating-promises': 'error',
			'import/no-cycle': ['error', { ignoreExternal: true }],
			'import/no-nodejs-modules': 'error',
			'import/no-restricted-paths': [
				'error',
				{
					zones: [
						...layerZones,
						{
							target: ['./index.ts', './src', './modules'],
							from: ['./dev', './test', './bench', './scripts'],
						},
					],
				},
			],
			'no-restricted-globals': [
				'error',
				...['window', 'document', 'navigator', 'localStorage', 'Buffer', 'fetch', '__DEV__'],
			],
		},
	},
])
