/** What every list does about failures and staleness, seen on both of them. */
import { screen } from '@testing-library/react-native'

import { FAULTS } from '../api/standIn'
import { makeAccount, makeForm, makeSubmission } from '../api/standIn/generate'
import {
	launchConnected,
	leaveFor,
	listRows,
	openResponses,
	pull,
	scrollTo,
	setOffline,
	tap,
	titlesOf,
	wait,
} from '../testing/app'
import { phone } from '../testing/phone'
import { resetTally, takeRequests, tally } from '../testing/tally'

const LISTS = [
	{
		noun: 'forms',
		row: 'form-row',
		requests: /^\/forms\?/,
		open: async () => {},
		source: () => tally.accounts[0].forms,
		arrival: (id) => makeForm({ id, name: id }),
	},
	{
		noun: 'responses',
		row: 'response-row',
		requests: /submissions/,
		open: () => openResponses('Workshop sign-up 1'),
		source: () => tally.accounts[0].forms.find(({ id }) => id === 'Big-f1').submissions,
		arrival: (id) => makeSubmission(id, { q1: id }),
	},
]

describe.each(LISTS)('the $noun list', ({ noun, row, requests, open, source, arrival }) => {
	const show = async (fault) => {
		resetTally([makeAccount('Big', { forms: 420, survey: { responses: 420 } })])
		if (fault) tally.fail(fault, { match: requests })
		await launchConnected(tally.accounts[0].token)
		await open()
	}
	const pagesAsked = () =>
		takeRequests().flatMap((target) => (requests.test(target) ? Number(/page=(\d+)/.exec(target)[1]) : []))
	const scrollThrough = async (pages) => {
		for (let page = 1; page <= pages; page++) await scrollTo(page * 50 - 1)
	}

	test.each([
		['serverError', 'Server error, try again'],
		['timeout', 'Server error, try again'],
		['loginPage', 'Server error, try again'],
		['rateLimited', 'Too many requests, try shortly'],
		['offline', 'Offline — showing data from 10:00 AM'],
	])('keeps its rows under a banner on %s, until Retry works', async (fault, text) => {
		await show()
		const rows = titlesOf(row)
		tally.fail(FAULTS[fault])
		await pull()
		await wait(15_000)
		expect(titlesOf('banner')).toEqual([text])
		expect(titlesOf(row)).toEqual(rows)

		tally.recover()
		await tap('Retry')
		expect(titlesOf('banner')).toEqual([])
	})

	test.each([
		['serverError', `Couldn't load the ${noun}.`],
		['offline', `These ${noun} aren't saved on this phone yet. Connect to load them.`],
	])('with no rows, shows %s as that and not as empty', async (fault, text) => {
		await show(FAULTS[fault])
		expect(screen.getByText(text)).toBeOnTheScreen()
		expect(screen.queryByText(/^No (forms|responses)/)).toBeNull()
		tally.recover()
		await tap('Retry')
		expect(listRows()).toHaveLength(50)
	})

	test('keeps its rows when a next page fails, and Retry asks for just that page', async () => {
		await show()
		tally.fail(FAULTS.serverError, { times: 1 })
		await scrollTo(49)
		await wait(5000)
		expect(listRows()).toHaveLength(50)
		takeRequests()
		await tap('Retry')
		expect(pagesAsked()).toEqual([2])
		expect(listRows()).toHaveLength(100)
	})

	test('repeats no row when one arrives between two pages', async () => {
		await show()
		source().unshift(arrival('Newcomer'))
		await scrollTo(49)
		expect(listRows().map(({ id }) => id)).toEqual(
			source()
				.slice(1, 100)
				.map(({ id }) => id),
		)
	})

	test('drops a next page that a pull has overtaken', async () => {
		await show()
		const release = tally.hold(/page=2/)
		await scrollTo(49)
		await scrollTo(0)
		await pull()
		release()
		await wait()
		expect(listRows()).toHaveLength(50)
	})

	test('makes no request while idle, or on a return within a minute', async () => {
		await show()
		takeRequests()
		await leaveFor(50_000)
		await wait(600_000)
		expect(takeRequests()).toEqual([])
	})

	test.each([
		['a return after a minute', () => leaveFor(61_000)],
		['a new connection', () => setOffline(true).then(() => setOffline(false))],
	])('shows new rows to a reader at the top on %s', async (_, wake) => {
		await show()
		takeRequests()
		source().unshift(arrival('Newcomer'))
		await wake()
		expect(titlesOf(row)).toContain('Newcomer')
		expect(pagesAsked()).toEqual([1])
	})

	test('refreshes under a reader far down for one request, and gets no shorter', async () => {
		await show()
		await scrollThrough(6)
		takeRequests()
		source().unshift(arrival('Newcomer'))
		await leaveFor(61_000)
		expect(pagesAsked()).toEqual([1])
		expect(listRows()).toHaveLength(351)

		await scrollTo(350)
		expect(listRows().map(({ id }) => id)).toEqual(
			source()
				.slice(0, 400)
				.map(({ id }) => id),
		)
	})

	test('checks its older rows again as the reader comes to them', async () => {
		await show()
		await scrollThrough(2)
		await scrollTo(0)
		const [{ id }] = source().splice(70, 1)
		await leaveFor(61_000)
		await scrollTo(45)
		expect(listRows().map((each) => each.id)).not.toContain(id)
	})

	test('mounts a bounded number of rows, and stores the cache once for many pages', async () => {
		await show()
		await wait(1000)
		phone.calls = []
		await scrollThrough(7)
		await wait(6000)
		expect(titlesOf(row).length).toBeLessThan(25)
		expect(phone.calls.filter((call) => call.startsWith('storage.set'))).toHaveLength(1)
	})
})
