import { screen } from '@testing-library/react-native'
import { StatusBar } from 'react-native'

import { BAKERY_TOKEN, STUDIO_TOKEN } from '../api/standIn/demoAccounts'
import {
	headerTitle,
	launch,
	launchConnected,
	leaveFor,
	relaunch,
	switchTo,
	tap,
	textsOf,
	titlesOf,
	wait,
} from '../testing/app'
import release1 from '../testing/fixtures/release-1.0.0.json'
import { phone } from '../testing/phone'
import { tally } from '../testing/tally'

const writes = () => phone.calls.filter((call) => /\.(set|remove|reset|unlink) /.test(call))

// Never edit a release's fixture: it is what users' phones hold. Add one for each new format.
test('what release 1.0.0 stored opens whole', async () => {
	phone.storage = new Map(Object.entries(release1.storage))
	phone.keychain = new Map(Object.entries(release1.keychain))
	const release = tally.hold(/./)
	await launch()

	expect(headerTitle()).toBe('Café “Shop” 🥐')
	expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content')
	await tap('Accounts')
	expect(textsOf('account-row')).toEqual([
		['Sample Studio', 'studio@example.com', 'Needs new token'],
		['Café “Shop” 🥐', 'Sample Bakery', 'bakery@example.com'],
	])

	release()
	await tap('Café “Shop” 🥐')
	expect(titlesOf('workspace-chip')).toEqual(['Staff'])
	expect(titlesOf('form-row')).toEqual(['Shift swap'])
	await switchTo('Sample Studio')
	expect(titlesOf('form-row')).toContain('Project brief')
	expect(phone.tokens()).toEqual([STUDIO_TOKEN, BAKERY_TOKEN])
})

test("an earlier install's leftovers are deleted, and nothing else", async () => {
	await launchConnected()
	phone.keychain
		.set('tally-token.left', { password: 'tly-LeftBehind0123' })
		.set('not-ours', { password: 'other' })
	phone.storage.set('cache:left', '{}')
	phone.files.set('/cache/downloads/left/1/a.pdf', '')
	await relaunch()
	expect(phone.tokens()).toEqual([STUDIO_TOKEN, 'other'])
	expect([...phone.storage.keys()]).toEqual(['saved', `cache:${phone.savedAccounts()[0].id}`])
	expect(phone.files.size).toBe(0)
})

describe('saved accounts that cannot be read', () => {
	beforeEach(() => launchConnected())

	test.each([
		['a failed read', () => phone.fail(/storage\.get saved/)],
		['a damaged document', (saved) => phone.storage.set('saved', saved.slice(0, 50))],
		['an empty document', () => phone.storage.set('saved', '')],
		['a later format', (saved) => phone.storage.set('saved', saved.replace('"version":1', '"version":2'))],
	])('%s shows Retry, not Welcome, and writes nothing', async (_, spoil) => {
		const saved = phone.storage.get('saved')
		spoil(saved)
		phone.calls = []
		await relaunch()
		await leaveFor(10_000)
		expect(screen.queryByLabelText('Connect account')).toBeNull()
		expect(writes()).toEqual([])

		phone.recover()
		phone.storage.set('saved', saved)
		await tap('Retry')
		expect(titlesOf('form-row')).toContain('Project brief')
	})

	test('a slow read is waited for', async () => {
		const release = phone.hold(/storage\.get saved/)
		phone.calls = []
		await relaunch()
		await leaveFor(60_000)
		expect(screen.queryByLabelText('Connect account')).toBeNull()
		expect(writes()).toEqual([])
		release()
		await wait()
		expect(headerTitle()).toBe('Sample Studio')
	})
})

test('a cache that fails to read is not written over, and a damaged one is', async () => {
	await launchConnected()
	const key = `cache:${phone.savedAccounts()[0].id}`
	phone.storage.set(key, 'damaged')
	phone.fail(/storage\.get cache/, 1)
	await relaunch()
	await leaveFor(10_000)
	expect(titlesOf('form-row')).toContain('Project brief')
	expect(phone.storage.get(key)).toBe('damaged')

	await relaunch()
	await wait()
	expect(phone.storage.get(key)).toContain('Project brief')
})
