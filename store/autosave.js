import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit'

import { entryRead } from './cacheSlice'
import { launched } from './events'
import { load } from './load'
import { toastShown } from './toastSlice'

/** Long enough for the screen to draw first, and for replies that come together to share a write. */
const AFTER_REPLY_MS = 150
/** Longer than a reader takes to scroll from one page to the next. */
const AFTER_PAGING_MS = 5000

/** A thunk that stores whatever is not stored yet, for when the app may be about to be closed. */
export const saveNow =
	() =>
	(dispatch, getState, { disk }) =>
		disk.inTurn(async () => {
			await disk.saveState(getState())
			await disk.saveCache(getState().cache)
		})

/** Middleware that stores accounts and settings as they change, and the cache once it has settled. */
export const createAutosave = (disk) => {
	const { startListening, middleware } = createListenerMiddleware()

	startListening({
		predicate: (action, now, before) =>
			!launched.match(action) && (now.accounts !== before.accounts || now.settings !== before.settings),
		async effect(action, { dispatch, getState }) {
			const isSaved = await disk.inTurn(() => disk.saveState(getState()))
			if (!isSaved)
				dispatch(
					toastShown({ text: "Couldn't save on this phone. The change may be undone when the app closes." }),
				)
		},
	})

	startListening({
		matcher: isAnyOf(load.fulfilled, entryRead),
		async effect(action, { cancelActiveListeners, delay, getState }) {
			cancelActiveListeners()
			const isPaging = action.meta && !action.meta.arg.refresh && action.payload.data.hasMore
			await delay(isPaging ? AFTER_PAGING_MS : AFTER_REPLY_MS)
			await disk.inTurn(() => disk.saveCache(getState().cache))
		},
	})

	return middleware
}
