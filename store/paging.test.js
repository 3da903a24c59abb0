import fc from 'fast-check'

import { times } from '../api/standIn/generate'
import { batchSize, dueForReader, EMPTY_LIST, hasPagesLeft, readPages, startPass } from './paging'

const makeRows = (prefix, count) => times(count, (index) => ({ id: prefix + index, updatedAt: 'before' }))
const ids = (rows) => rows.map(({ id }) => id)

const pagesOf = (rows) =>
	jest.fn(async (page) => ({
		rows: rows.slice((page - 1) * 50, page * 50),
		hasMore: page * 50 < rows.length,
		total: rows.length,
	}))

const readTo = async (rows, list, count = Infinity) => {
	while (hasPagesLeft(list) && list.checked < count)
		list = await readPages(pagesOf(rows), list, count === Infinity ? batchSize(list) : 1)
	return list
}

const refreshed = (rows, list) => readPages(pagesOf(rows), startPass(list))

test('a refresh puts new rows on top, drops deleted ones and keeps the rest, in one request', async () => {
	const old = makeRows('old', 400)
	const list = await readTo(old, EMPTY_LIST, 300)
	const now = [...makeRows('new', 3), ...old.filter(({ id }) => id !== 'old7')]
	const server = pagesOf(now)
	expect(ids((await readPages(server, startPass(list))).rows)).toEqual(ids(now.slice(0, 302)))
	expect(server).toHaveBeenCalledTimes(1)
})

test('more than a page of new rows leaves no gap above the old ones', async () => {
	const old = makeRows('old', 200)
	const now = [...makeRows('new', 120), ...old]
	expect(ids((await refreshed(now, await readTo(old, EMPTY_LIST, 100))).rows)).toEqual(ids(now.slice(0, 220)))
})

test('when the old rows are out of reach, they go rather than hide a gap', async () => {
	const old = makeRows('old', 30)
	const now = [...makeRows('new', 900), ...old]
	const list = await refreshed(now, await readTo(old, EMPTY_LIST))
	expect(ids(list.rows)).toEqual(ids(now.slice(0, 200)))
	expect(list.hasMore).toBe(true)
})

test('an edited row that jumps to the top takes no others with it', async () => {
	const old = makeRows('old', 300)
	const now = [{ id: 'old250', updatedAt: 'now' }, ...old.filter(({ id }) => id !== 'old250')]
	expect((await refreshed(now, await readTo(old, EMPTY_LIST))).rows).toEqual(now)
})

test('a reader far down goes on from the end, without the pages above', async () => {
	const old = makeRows('old', 5000)
	const now = [...makeRows('new', 2), ...old]
	const list = await refreshed(now, await readTo(old, EMPTY_LIST, 4000))
	expect(dueForReader(list, 2000)).toBeNull()

	const server = pagesOf(now)
	expect(ids((await readPages(server, dueForReader(list, 4000))).rows)).toEqual(ids(now.slice(0, 4050)))
	expect(server.mock.calls).toEqual([[81]])
})

test('a server that repeats one page for ever is a failure', async () => {
	const server = async () => ({ rows: makeRows('same', 50), hasMore: true })
	await expect(readPages(server, await readPages(server, EMPTY_LIST))).rejects.toMatchObject({
		kind: 'server',
	})
})

test('whatever came and went, a refresh loses no row that still exists, and reading on gives the true list', async () => {
	const change = fc.record({
		added: fc.nat(140),
		deleted: fc.uniqueArray(fc.nat(300), { maxLength: 20 }),
		edited: fc.nat(300),
	})
	await fc.assert(
		fc.asyncProperty(
			fc.nat(300),
			fc.nat(300),
			fc.array(change, { maxLength: 3 }),
			async (size, depth, changes) => {
				let rows = makeRows('old', size)
				let list = await readTo(rows, EMPTY_LIST, depth + 1)
				for (const [round, { added, deleted, edited }] of changes.entries()) {
					const moved = rows.slice(edited, edited + 1).map((row) => ({ ...row, updatedAt: round }))
					rows = [
						...makeRows(`new${round}-`, added),
						...moved,
						...rows.filter((_, at) => at !== edited && !deleted.includes(at)),
					]
					const stillThere = ids(list.rows).filter((id) => ids(rows).includes(id))
					list = await refreshed(rows, list)
					expect(new Set(ids(list.rows)).size).toBe(list.rows.length)
					expect(stillThere.filter((id) => !ids(list.rows).includes(id))).toEqual([])
				}
				expect((await readTo(rows, list)).rows).toEqual(rows)
			},
		),
		{ numRuns: 100 },
	)
})
