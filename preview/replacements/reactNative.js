/** react-native-web, plus what the app needs and it lacks. Its `Linking` already is `window.open`. */
import { Appearance as WebAppearance } from 'react-native-web'

export * from 'react-native-web'
export { default as RefreshControl } from './RefreshControl'

export const Appearance = {
	...WebAppearance,
	setColorScheme(scheme) {
		document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme
	},
}
