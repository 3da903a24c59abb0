import { fireEvent, screen, within } from '@testing-library/react-native'

import { FAULTS } from '../../api/standIn'
import { BAKERY_TOKEN, STUDIO_TOKEN } from '../../api/standIn/demoAccounts'
import { makeAccount } from '../../api/standIn/generate'
import {
	connectAnother,
	headerTitle,
	launchConnected,
	openResponses,
	pickWorkspace,
	pull,
	relaunch,
	remove,
	switchTo,
	tap,
	textsOf,
	titlesOf,
	wait,
} from '../../testing/app'
import { phone } from '../../testing/phone'
import { formOnTally, takeRequests, tally } from '../../testing/tally'

const BAKERY_FORMS = ['Cake orders', 'Bread subscription', 'Shift swap']

const connectBoth = async () => {
	await launchConnected(BAKERY_TOKEN, 'Shop')
	await connectAnother(STUDIO_TOKEN, 'Design')
}

test('an account goes by its label, or else its name, or else its email', async () => {
	tally.accounts.push({ ...makeAccount('Nameless'), user: { id: 'u3', email: 'third@example.com' } })
	await launchConnected(BAKERY_TOKEN, '  The \n shop ')
	await connectAnother(STUDIO_TOKEN, ' \u200b ')
	await connectAnother(tally.accounts[2].token)
	await tap('Accounts')
	expect(textsOf('account-row')).toEqual([
		['The shop', 'Sample Bakery', 'bakery@example.com'],
		['Sample Studio', 'studio@example.com'],
		['third@example.com'],
	])
	const ticks = screen
		.getAllByTestId('account-row')
		.map((row) => within(row).queryAllByLabelText('Active').length)
	expect(ticks).toEqual([0, 0, 1])
})

test("a saved user's token updates that account, which keeps its label unless a new one is typed", async () => {
	await connectBoth()
	const [{ id, addedAt }] = phone.savedAccounts()
	tally.accounts[1].token = 'tly-SecondBakeryKey0123'
	await connectAnother('tly-SecondBakeryKey0123')
	expect(headerTitle()).toBe('Shop')
	expect(phone.tokens()).toEqual([STUDIO_TOKEN, 'tly-SecondBakeryKey0123'])

	await connectAnother('tly-SecondBakeryKey0123', 'Cafe')
	expect(phone.savedAccounts()).toMatchObject([{ id, addedAt, label: 'Cafe' }, { label: 'Design' }])
})

test.each([/keychain\.set/, /storage\.set/])('a failed %s leaves the old token working', async (write) => {
	await launchConnected(BAKERY_TOKEN)
	phone.fail(write)
	await connectAnother(BAKERY_TOKEN, 'New label')
	phone.recover()
	await relaunch()
	expect(headerTitle()).toBe('Sample Bakery')
	expect(titlesOf('banner')).toEqual([])
	expect(phone.tokens()).toEqual([BAKERY_TOKEN])
})

describe('switching', () => {
	beforeEach(connectBoth)

	test('shows the cached forms with no wait, and then fresh ones', async () => {
		formOnTally('Cake orders').name = 'Cake orders 2027'
		const release = tally.hold(/./)
		await switchTo('Shop')
		expect(titlesOf('form-row')).toEqual(BAKERY_FORMS)

		release()
		await wait()
		expect(titlesOf('form-row')[0]).toBe('Cake orders 2027')
	})

	test("is not touched by the other account's late reply", async () => {
		const release = tally.hold(/^\/forms/, { times: 1 })
		await pull()
		await switchTo('Shop')
		release()
		await wait(1000)
		expect(titlesOf('form-row')).toEqual(BAKERY_FORMS)
		expect(phone.storage.get(`cache:${phone.savedAccounts()[0].id}`)).not.toContain('Project brief')
	})

	test('to the active account returns to Forms', async () => {
		await switchTo('Design')
		expect(titlesOf('form-row')).toContain('Project brief')
	})
})

describe('removing', () => {
	beforeEach(connectBoth)

	// The swipe needs real touches and layout, so `e2e/` tests it.
	test.each([
		['a long press', () => fireEvent(screen.getByText('Shop'), 'longPress')],
		[
			'a screen-reader action',
			() =>
				fireEvent(screen.getByText('Shop'), 'accessibilityAction', { nativeEvent: { actionName: 'remove' } }),
		],
	])('is offered by %s, and asks first', async (_, offer) => {
		await tap('Accounts')
		await offer()
		await wait()
		expect(screen.getByText('Remove Shop?')).toBeOnTheScreen()
		expect(phone.tokens()).toHaveLength(2)

		await tap(screen.getByTestId('confirm-remove'))
		expect(titlesOf('account-row')).toEqual(['Design'])
		expect(phone.tokens()).toEqual([STUDIO_TOKEN])
	})

	test('can be cancelled', async () => {
		await tap('Accounts')
		fireEvent(screen.getByText('Shop'), 'longPress')
		await tap('Cancel')
		expect(screen.queryByTestId('confirm-remove')).toBeNull()
		expect(titlesOf('account-row')).toEqual(['Shop', 'Design'])
	})

	test('the active account opens the one used most recently', async () => {
		tally.accounts.push(makeAccount('Third'))
		await connectAnother(tally.accounts[2].token, 'Third')
		await switchTo('Shop')
		await switchTo('Design')
		await remove('Design')
		expect(headerTitle()).toBe('Shop')
		expect(titlesOf('form-row')).toEqual(BAKERY_FORMS)
	})

	test('leaves no token, record, filter, cache or file, and a reply in flight brings none back', async () => {
		const { id } = phone.savedAccounts()[1]
		await pickWorkspace('Client work')
		await openResponses('Project brief')
		await tap('Sample Cycle Works')
		await tap('Open moodboard.pdf')
		expect(phone.files.size).toBe(1)

		const release = tally.hold(/./, { times: 2 })
		await relaunch()
		await remove('Design')
		release()
		await wait(10_000)
		expect(JSON.stringify([...phone.storage, ...phone.files])).not.toMatch(
			new RegExp(`${id}|Studio|Project brief`),
		)
		expect(phone.tokens()).toEqual([BAKERY_TOKEN])
	})

	test('ends its 429 retries', async () => {
		tally.fail(FAULTS.rateLimited, { times: 2 })
		await pull()
		await remove('Design')
		takeRequests()
		await wait(20_000)
		expect(takeRequests()).toEqual([])
	})

	test('carries on if the token cannot be deleted, says so, and finishes at the next launch', async () => {
		phone.fail(/keychain\.reset/)
		await remove('Design')
		expect(screen.getByText(/token couldn't be deleted yet/)).toBeOnTheScreen()
		expect(JSON.stringify([...phone.storage])).not.toMatch(/Studio|Project brief/)

		phone.recover()
		await relaunch()
		expect(phone.tokens()).toEqual([BAKERY_TOKEN])
	})

	test('carries on if the record cannot be written, and says so', async () => {
		phone.fail(/storage\.set saved/)
		await remove('Design')
		expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen()
		expect(phone.tokens()).toEqual([BAKERY_TOKEN])
		expect(JSON.stringify([...phone.storage])).not.toContain('Project brief')
	})
})
