import { openLink } from '../links/actions'
import { isOnTally } from '../links/address'
import { selectActiveAccount } from '../store/accountsSlice'
import { downloadAndView, Outcome } from './downloads'

const PROBLEMS = {
	[Outcome.OFFLINE]: "Couldn't download the file. Check your connection and try again.",
	[Outcome.STALLED]: 'The download stalled. Try again.',
	[Outcome.REFUSED]: "Tally didn't send the file. Refresh the responses and try again.",
	[Outcome.NO_VIEWER]: 'No app on this phone can open this kind of file.',
}

/**
 * A thunk that opens a file answer, and resolves to a message if it could not. The app itself
 * fetches only from Tally: an address elsewhere, or one that redirects, goes to the browser.
 */
export const openFile = (file, signal) => async (dispatch, getState) => {
	if (isOnTally(file.url)) {
		const outcome = await downloadAndView(file, selectActiveAccount(getState()).id, signal)
		if (outcome !== Outcome.REDIRECTED) return PROBLEMS[outcome] ?? null
	}
	await dispatch(openLink(file.url))
	return null
}
