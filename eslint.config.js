const js = require('@eslint/js')
const reactNative = require('@react-native/eslint-config/flat')
const jsdoc = require('eslint-plugin-jsdoc')
const globals = require('globals')

/** Each native module is imported by one file, which is the one to check against the module's source. */
const NATIVE_OWNERS = {
	'react-native-keychain': 'accounts/keychain.js',
	'@react-native-async-storage/async-storage': 'store/storage.js',
	'@react-native-clipboard/clipboard': 'helpers/clipboard.js',
	'@react-native-community/netinfo': 'hooks/useDeviceEvents.js',
	'react-native-haptic-feedback': 'helpers/haptics.js',
	'react-native-blob-util': 'files/downloads.js',
}

/** Imports point one way: a folder may not import from the folders listed beside it. */
const ABOVE = {
	api: ['store', 'accounts', 'links', 'files', 'hooks', 'ui', 'screens'],
	store: ['accounts', 'links', 'files', 'hooks', 'ui', 'screens'],
	helpers: ['api', 'store', 'accounts', 'links', 'files', 'hooks', 'ui', 'screens'],
	accounts: ['ui', 'screens'],
	links: ['ui', 'screens'],
	files: ['ui', 'screens'],
	hooks: ['ui', 'screens'],
	theme: ['ui', 'screens'],
	ui: ['screens'],
	screens: [],
}

const importRule = (files, folder, ownModule) => ({
	files: [files],
	ignores: ['**/*.test.*', 'api/standIn/**'],
	rules: {
		'no-restricted-imports': [
			'error',
			{
				paths: Object.entries(NATIVE_OWNERS)
					.filter(([name]) => name !== ownModule)
					.map(([name, owner]) => ({ name, message: `Go through ${owner}.` })),
				patterns: [
					{ regex: `^(\\.\\./)+(${[...ABOVE[folder], 'api/standIn', 'preview', 'testing'].join('|')})(/|$)` },
				],
			},
		],
	},
})

module.exports = [
	{ ignores: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'] },
	js.configs.recommended,
	...reactNative,
	{
		files: ['**/*.{js,jsx,mjs}'],
		languageOptions: {
			ecmaVersion: 'latest',
			sourceType: 'module',
			parserOptions: { ecmaFeatures: { jsx: true } },
			globals: { TextEncoder: 'readonly' },
		},
		plugins: { jsdoc },
		rules: {
			curly: 'off',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
			'jsdoc/require-jsdoc': [
				'error',
				{ publicOnly: true, require: { ArrowFunctionExpression: true, ClassDeclaration: true } },
			],
		},
	},
	...Object.keys(ABOVE).map((folder) => importRule(`${folder}/**/*.{js,jsx}`, folder)),
	...Object.entries(NATIVE_OWNERS).map(([name, owner]) => importRule(owner, owner.split('/')[0], name)),
	// A log line is the easiest way for a token or a signed file address to leak.
	{ files: ['**/*.{js,jsx}'], ignores: ['**/*.test.*', 'testing/**'], rules: { 'no-console': 'error' } },
	{
		files: ['**/*.mjs', 'preview/**'],
		languageOptions: { globals: { ...globals.node, ...globals.browser } },
	},
	{
		files: ['**/*.test.{js,jsx}', 'testing/**'],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
]
