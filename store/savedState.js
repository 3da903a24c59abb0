/** The accounts and settings on the disk. Every later release has to open what this one wrote. */
import { createMigrate } from 'redux-persist'

import accountsSlice from './accountsSlice'
import settingsSlice from './settingsSlice'
import { readDocument, writeDocument } from './storage'

const KEY = 'saved'
const VERSION = 1

/** For each format version after the first, a function from the previous version's document. */
const MIGRATIONS = {}

/** `{ accounts, settings }`, empty on a fresh install. Rejects if they exist but cannot be read whole. */
export const readSavedState = async () => {
	const document = await readDocument(KEY)
	if (!document)
		return { accounts: accountsSlice.getInitialState(), settings: settingsSlice.getInitialState() }
	if (!(document._persist?.version <= VERSION)) throw new Error('The saved accounts are in an unknown format')

	const { accounts, settings } = await createMigrate(MIGRATIONS)(document, VERSION)
	const isWhole = accounts.list.every(({ id, tokenRef }) => id && tokenRef) && settings.workspaceFilters
	if (!isWhole) throw new Error('The saved accounts are damaged')
	return { accounts, settings }
}

/** Stores the accounts and settings of a state, or rejects. */
export const writeSavedState = ({ accounts, settings }) =>
	writeDocument(KEY, { _persist: { version: VERSION }, accounts, settings })
