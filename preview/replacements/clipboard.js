export default {
	getString: () => navigator.clipboard.readText(),
	// Like the native call, this reports no failure.
	setString(text) {
		navigator.clipboard.writeText(text).catch(() => {})
	},
}
