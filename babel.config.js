module.exports = {
	presets: ['module:@react-native/babel-preset'],
	plugins: ['react-native-worklets/plugin'],
	env: {
		// Keeps the Paper components that we don't use out of release bundles.
		production: { plugins: ['react-native-paper/babel'] },
	},
}
