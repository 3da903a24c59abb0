/** Copying a link and opening one, as thunks. Every link in the app goes through these two. */
import { Linking } from 'react-native'

import { writeClipboard } from '../helpers/clipboard'
import { tapLightly } from '../helpers/haptics'
import { toastShown } from '../store/toastSlice'
import { isHttps } from './address'

const DOUBLE_TAP_MS = 1000

/** The links opened in the last moment. */
const justOpened = new Set()

/** Puts exactly this address on the clipboard, and says so. */
export const copyLink = (url) => (dispatch) => {
	writeClipboard(url)
	tapLightly()
	dispatch(toastShown({ text: 'Link copied' }))
}

/** Hands an `https` address to the browser, once for a double tap. */
export const openLink = (url) => async (dispatch) => {
	if (!isHttps(url)) {
		dispatch(toastShown({ text: "This link isn't a secure web address, so it wasn't opened" }))
		return
	}
	if (justOpened.has(url)) return
	justOpened.add(url)
	setTimeout(() => justOpened.delete(url), DOUBLE_TAP_MS)
	try {
		// `canOpenURL` is not asked: since Android 11 it says no even where a browser exists.
		// Android matches schemes by case.
		await Linking.openURL(url.replace(/^https/i, 'https'))
	} catch {
		dispatch(toastShown({ text: 'No browser could open the link', linkToCopy: url }))
	}
}
