/** Each account's cache on the disk, as one document of its own. */
import { packEntries, unpackEntries } from './cacheEntries'
import { deleteDocument, listDocuments, readDocument, writeDocument } from './storage'

const PREFIX = 'cache:'

/** A cache with another version is dropped, so raise this whenever the data model changes. */
const VERSION = 1

/** An account's cache, in the shape of the cache slice. It never rejects: a cache can be fetched again. */
export const readCache = async (accountId) => {
	const cache = { accountId, entries: {}, isWritable: accountId !== null }
	if (accountId === null) return cache
	try {
		const document = await readDocument(PREFIX + accountId)
		return document?.version === VERSION
			? { ...cache, entries: unpackEntries(accountId, document.entries) }
			: cache
	} catch (error) {
		// Damage is written over. A read that merely failed may have a good cache behind it.
		return { ...cache, isWritable: error instanceof SyntaxError }
	}
}

/** Stores as much of an account's cache as fits. */
export const writeCache = ({ accountId, entries }) =>
	writeDocument(PREFIX + accountId, { version: VERSION, entries: packEntries(accountId, entries) })

/** Deletes an account's cache. */
export const deleteCache = (accountId) => deleteDocument(PREFIX + accountId)

/** The ids of the accounts that have a cache. */
export const listCaches = async () =>
	(await listDocuments()).filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length))
