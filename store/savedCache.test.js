import fc from 'fast-check'

import { times } from '../api/standIn/generate'
import { phone } from '../testing/phone'
import { readCache, writeCache } from './savedCache'

const list = (count, text, readAt) => ({
	data: { rows: times(count, (index) => ({ id: `r${index}`, text })), questions: [], hasMore: false },
	fetchedAt: '2027-01-06T10:00:00.000Z',
	readAt,
})

const roundTrip = async (entries) => {
	await writeCache({ accountId: 'A', entries })
	expect(Buffer.byteLength(phone.storage.get('cache:A'))).toBeLessThanOrEqual(1_000_000)
	return (await readCache('A')).entries
}

test('the forms are kept first, then the responses read last, then those only fetched ahead', async () => {
	const responses = (readAt) => list(1, 'x'.repeat(240_000), readAt)
	const kept = await roundTrip({
		'A/forms/ahead/responses/all': responses(),
		'A/forms/old/responses/all': responses('2027-01-01'),
		'A/forms/new/responses/all': responses('2027-01-03'),
		'A/forms/mid/responses/all': responses('2027-01-02'),
		'A/forms': list(2000, 'x'.repeat(200)),
	})
	expect(Object.keys(kept)).toEqual(['A/forms', 'A/forms/new/responses/all', 'A/forms/mid/responses/all'])
	expect(kept['A/forms'].data).toMatchObject({ hasMore: false, rows: { length: 2000 } })
})

test('a very long list is cut, says that it has more, and leaves room for one read before it', async () => {
	const kept = await roundTrip({
		'A/forms/long/responses/all': list(5000, 'x'.repeat(500), '2027-01-02'),
		'A/forms/short/responses/all': list(50, 'x'.repeat(500), '2027-01-01'),
	})
	expect(kept['A/forms/long/responses/all'].data.hasMore).toBe(true)
	expect(kept['A/forms/long/responses/all'].data.rows.length).toBeGreaterThan(1700)
	expect(kept['A/forms/short/responses/all'].data.rows).toHaveLength(50)
})

test('any text fits the limit as written, and what is kept is the start of each list', async () => {
	const text = fc.string({
		unit: fc.constantFrom('a', '"', '\\', '\n', 'é', '語', '😀', '\ud800'),
		minLength: 1,
	})
	await fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(fc.nat(300), text), { maxLength: 4 }), async (lists) => {
			const entries = Object.fromEntries(
				lists.map(([count, each], at) => [`A/forms/${at}/responses/all`, list(count, each.repeat(200))]),
			)
			for (const [key, { data }] of Object.entries(await roundTrip(entries))) {
				expect(data.rows).toEqual(entries[key].data.rows.slice(0, data.rows.length))
				expect(data.hasMore).toBe(data.rows.length < entries[key].data.rows.length)
			}
		}),
		{ numRuns: 15 },
	)
})

test.each([
	['cut short', '{"version":1,"entr'],
	['of another version', '{"version":0,"entries":[]}'],
	['with a record that is no list', '{"version":1,"entries":[{"key":"A/forms","json":"{}"}]}'],
	['with a null record', '{"version":1,"entries":[null]}'],
	["with another account's record", '{"version":1,"entries":[{"key":"B/workspaces","json":"[]"}]}'],
])('a cache %s is dropped, and may be written again', async (_, stored) => {
	phone.storage.set('cache:A', stored)
	expect(await readCache('A')).toEqual({ accountId: 'A', entries: {}, isWritable: true })
})
