/** Follows the browser's online state. */
export default {
	configure() {},
	addEventListener(listener) {
		const report = () => listener({ isConnected: navigator.onLine })
		const subscription = new AbortController()
		window.addEventListener('online', report, { signal: subscription.signal })
		window.addEventListener('offline', report, { signal: subscription.signal })
		report()
		return () => subscription.abort()
	},
}
