/** Fits the data in memory into a bounded list of `CacheEntry` records, and reads it back. */
import { weakMapMemoize } from '@reduxjs/toolkit'

import { startPass } from './paging'
import { cacheKey, FORMS, WORKSPACES } from './queries'

/** Android cannot read back much larger values. The margin is for the document around the entries. */
const MAX_BYTES = 1_000_000 - 100

const bytesOf = (value) => new TextEncoder().encode(JSON.stringify(value)).length

// A row is JSON within JSON. Its two outer quotes, counted here, pay for the comma after it.
const rowBytes = weakMapMemoize((row) => bytesOf(JSON.stringify(row)))

const toRecord = (key, { data, fetchedAt, readAt }) => ({
	key,
	json: JSON.stringify(data),
	fetchedAt,
	readAt,
})

// An entry cut down to the first rows that fit, with the bytes that it takes. Null if none of it fits.
const fit = (key, entry, room) => {
	const { rows } = entry.data
	const shell = rows ? { ...entry, data: { ...entry.data, rows: [] } } : entry
	let bytes = bytesOf(toRecord(key, shell)) + 1
	let count = 0
	while (count < rows?.length && bytes + rowBytes(rows[count]) <= room) bytes += rowBytes(rows[count++])

	if (bytes > room) return null
	if (!rows || count === rows.length) return { entry, bytes }
	const data = { ...entry.data, rows: rows.slice(0, count), hasMore: true }
	return count > 0 ? { entry: { ...entry, data }, bytes } : null
}

const recencyOf = ({ readAt, fetchedAt }) => `${readAt ?? ''}/${fetchedAt}`

/**
 * The records to store. Workspaces and forms come first, then what was read most recently, then what
 * was only fetched ahead. A long list of responses leaves up to half of its room to those after it.
 */
export const packEntries = (accountId, entries) => {
	const first = [WORKSPACES, FORMS].map((query) => cacheKey(accountId, query)).filter((key) => entries[key])
	const rest = Object.keys(entries)
		.filter((key) => !first.includes(key))
		.sort((a, b) => (recencyOf(entries[a]) < recencyOf(entries[b]) ? 1 : -1))

	const needs = new Map(rest.map((key) => [key, fit(key, entries[key], MAX_BYTES)?.bytes ?? 0]))
	let stillNeeded = [...needs.values()].reduce((sum, bytes) => sum + bytes, 0)
	let room = MAX_BYTES

	return [...first, ...rest].flatMap((key) => {
		stillNeeded -= needs.get(key) ?? 0
		const reserved = needs.get(key) > MAX_BYTES / 10 ? Math.min(stillNeeded, room / 2) : 0
		const fitted = fit(key, entries[key], room - reserved) ?? fit(key, entries[key], room)
		room -= fitted?.bytes ?? 0
		return fitted ? [toRecord(key, fitted.entry)] : []
	})
}

const isRowList = (rows) => Array.isArray(rows) && rows.every((row) => typeof row?.id === 'string')

const isWhole = (path, data) => {
	if (path === WORKSPACES.path) return isRowList(data)
	if (path === FORMS.path) return isRowList(data?.rows)
	return typeof data?.id === 'string' || (isRowList(data?.rows) && isRowList(data.questions))
}

/** The entries in stored records. Throws a `SyntaxError` if any is damaged or belongs to another account. */
export const unpackEntries = (accountId, records) => {
	if (!Array.isArray(records)) throw new SyntaxError('The cache is damaged')
	return Object.fromEntries(
		records.map((record) => {
			const { key, json, fetchedAt, readAt } = record ?? {}
			const data = JSON.parse(json)
			const isOurs = String(key).startsWith(accountId)
			if (!isOurs || !isWhole(key.slice(accountId.length), data))
				throw new SyntaxError('The cache is damaged')
			return [key, { data: data.rows ? startPass(data) : data, fetchedAt, readAt }]
		}),
	)
}
