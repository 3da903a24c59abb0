import { readCache, writeCache } from './savedCache'
import { readSavedState, writeSavedState } from './savedState'

const toJson = ({ accounts, settings }) => JSON.stringify([accounts, settings])

/**
 * A store's way to the phone's storage. It knows what is already stored, so saving is free when
 * nothing changed, and it saves nothing until the accounts have been read.
 *
 * Call its methods inside `inTurn`. Accounts are added, opened and removed only there too, so no
 * write can overtake another or bring back what was just removed.
 */
export const createDisk = () => {
	let lastTurn = Promise.resolve()
	let storedJson = null
	let storedEntries = null

	const disk = {
		/** Runs a task once every earlier one has ended. */
		inTurn(task) {
			const turn = lastTurn.then(task)
			lastTurn = turn.catch(() => {})
			return turn
		},

		/** Resolves to `{ accounts, settings }`, or rejects. */
		async readState() {
			const state = await readSavedState()
			storedJson = toJson(state)
			return state
		},

		/** Resolves to whether the state's accounts and settings are now stored. */
		async saveState(state) {
			if (storedJson === null) return false
			const json = toJson(state)
			if (json === storedJson) return true
			try {
				await writeSavedState(state)
				storedJson = json
				return true
			} catch {
				return false
			}
		},

		/** Stores the open cache. If that fails, the next save tries again. */
		async saveCache(cache) {
			if (!cache.isWritable || cache.entries === storedEntries) return
			await writeCache(cache).then(
				() => (storedEntries = cache.entries),
				() => {},
			)
		},

		/** Resolves to an account's cache, after storing the `open` one if that is to be kept. */
		async openCache(accountId, open) {
			if (open) await disk.saveCache(open)
			const cache = await readCache(accountId)
			storedEntries = cache.entries
			return cache
		},
	}
	return disk
}
