import { fireEvent, screen } from '@testing-library/react-native'

import { FAULTS } from '../../api/standIn'
import { BAKERY_TOKEN, STUDIO_TOKEN } from '../../api/standIn/demoAccounts'
import { textReply } from '../../api/standIn/respond'
import {
	goBack,
	headerTitle,
	leaveFor,
	openAddAccount,
	setAppState,
	submitToken,
	tap,
	titlesOf,
	type,
	wait,
} from '../../testing/app'
import { phone } from '../../testing/phone'
import { takeRequests, tally } from '../../testing/tally'

const tokenField = () => screen.getByLabelText('API token')

const expectNothingSaved = () => {
	expect(phone.tokens()).toEqual([])
	expect(phone.savedAccounts()).toEqual([])
}

const expectRefused = (message) => {
	expect(screen.getByTestId('connect-error')).toHaveTextContent(message)
	expect(phone.announced.at(-1)).toContain(message)
	expect(tokenField()).toHaveDisplayValue(STUDIO_TOKEN)
	expect(screen.getByLabelText('Label')).toHaveDisplayValue('Design')
	expectNothingSaved()
}

beforeEach(openAddAccount)

describe('the token field', () => {
	test('is secret, and takes no corrections, capitals or autofill', () => {
		expect(tokenField().props).toMatchObject({
			secureTextEntry: true,
			autoCorrect: false,
			spellCheck: false,
			autoCapitalize: 'none',
			autoComplete: 'off',
			importantForAutofill: 'no',
		})
	})

	test('offers no Copy while revealed, and is masked again when the app leaves the foreground', async () => {
		await tap('Show token')
		expect(tokenField().props).toMatchObject({ secureTextEntry: false, contextMenuHidden: true })
		await tap('Hide token')
		expect(tokenField().props).toMatchObject({ secureTextEntry: true, contextMenuHidden: false })
		await tap('Show token')
		await setAppState('inactive')
		expect(tokenField().props.secureTextEntry).toBe(true)
	})

	test('connects on the return key, with the token found in what was typed', async () => {
		type('API token', `Bearer “${STUDIO_TOKEN}”\n`)
		fireEvent(tokenField(), 'submitEditing')
		await wait()
		expect(headerTitle()).toBe('Sample Studio')
		expect(phone.tokens()).toEqual([STUDIO_TOKEN])
	})

	test("keeps its text through a trip to Tally's page for keys", async () => {
		type('API token', 'tly-half')
		await tap(screen.getByRole('link', { name: /API key/ }))
		await leaveFor(90_000)
		expect(phone.opened).toEqual(['https://tally.so/settings/api-keys'])
		expect(tokenField()).toHaveDisplayValue('tly-half')
	})

	test.each([
		['', '', 'Enter your API token'],
		['tly-12345', '', 'Token looks too short'],
		[STUDIO_TOKEN, 'x'.repeat(101), 'Label is too long (over 100 characters)'],
	])('refuses "%s" with no request', async (token, label, message) => {
		await submitToken(token, label)
		expect(screen.getByTestId('connect-error')).toHaveTextContent(message)
		expect(takeRequests()).toEqual([])
	})
})

describe('the clipboard', () => {
	beforeEach(() => {
		phone.clipboard = `${STUDIO_TOKEN}\n2026-04-05`
	})

	test('is read only on Paste, and is cleared once its token has connected', async () => {
		await leaveFor(1000)
		expect(phone.calls).not.toContain('clipboard.get')
		await tap('Paste')
		await tap('Connect')
		expect(phone.tokens()).toEqual([STUDIO_TOKEN])
		expect(phone.clipboard).toBe('')
	})

	test.each([
		['the app left the foreground', () => leaveFor(1000)],
		['another token was typed', () => type('API token', BAKERY_TOKEN)],
		['the connect failed', () => tally.fail(FAULTS.serverError)],
	])('is left alone if %s', async (_, meanwhile) => {
		await tap('Paste')
		await meanwhile()
		await tap('Connect')
		expect(phone.clipboard).toContain(STUDIO_TOKEN)
	})

	test.each([
		['empty', '', /Nothing to paste/],
		['past the limit', 'x'.repeat(1_000_000), /too long/],
	])('is refused when it is %s, and what was typed stays', async (_, text, message) => {
		phone.clipboard = text
		type('API token', 'tly-half')
		await tap('Paste')
		expect(screen.getByTestId('connect-error')).toHaveTextContent(message)
		expect(tokenField()).toHaveDisplayValue('tly-half')
	})
})

describe('a failure is announced, keeps what was typed and saves nothing', () => {
	test.each([
		['a 401', FAULTS.unauthorized, 'Token rejected'],
		['no network', FAULTS.offline, 'No connection'],
		['a 500', FAULTS.serverError, 'Server error, try again'],
		['a 403 page', textReply(403, '<html>'), 'Server error, try again'],
		['a 404', textReply(404), 'Server error, try again'],
		['a Wi-Fi login page', FAULTS.loginPage, 'Server error, try again'],
		['a time-out', FAULTS.timeout, 'Server error, try again'],
		['429 after 429', FAULTS.rateLimited, 'Too many requests, try shortly'],
	])('%s', async (_, fault, message) => {
		tally.fail(fault)
		await submitToken(STUDIO_TOKEN, 'Design')
		await wait(15_000)
		expectRefused(message)
	})

	test.each([/keychain\.set/, /storage\.set/])('a failed %s, after which Connect works', async (write) => {
		phone.fail(write)
		await submitToken(STUDIO_TOKEN, 'Design')
		expectRefused("Couldn't save the account on this phone")

		phone.recover()
		await tap('Connect')
		expect(headerTitle()).toBe('Design')
	})
})

test('a 429 shows that the app is waiting, and then connects', async () => {
	tally.fail(FAULTS.rateLimited, { times: 3 })
	await submitToken(STUDIO_TOKEN)
	expect(screen.getByText(/Waiting to try again/)).toBeOnTheScreen()
	await wait(5000)
	expect(titlesOf('form-row')).toContain('Project brief')
})

test('a double tap connects once, and the first row is one round trip away', async () => {
	const release = tally.hold(/./)
	type('API token', STUDIO_TOKEN)
	fireEvent.press(screen.getByLabelText('Connect'))
	await tap('Connect')
	expect(takeRequests()).toEqual(['/users/me', '/workspaces?page=1', '/forms?page=1&limit=50'])

	release()
	await wait()
	expect(titlesOf('form-row')).toContain('Project brief')
	expect(takeRequests()).toEqual([])
	expect(phone.tokens()).toHaveLength(1)
})

test('only the user call decides: slow or failed lists are for Forms to show', async () => {
	tally.fail(FAULTS.serverError, { match: /^\/forms/ })
	const release = tally.hold(/^\/forms/)
	await submitToken(STUDIO_TOKEN)
	expect(screen.getByLabelText('Loading')).toBeOnTheScreen()

	release()
	await wait()
	expect(titlesOf('banner')).toEqual(['Server error, try again'])
	expect(phone.savedAccounts()).toHaveLength(1)
})

test('the token is stored first, for this device only, and Forms waits for both writes', async () => {
	const release = phone.hold(/storage\.set/)
	await submitToken(STUDIO_TOKEN)
	expect([...phone.keychain.values()].map(({ options }) => options)).toEqual([
		{ accessible: 'AccessibleWhenUnlockedThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
	])
	expect(headerTitle()).toBe('Add account')

	release()
	await wait()
	expect(headerTitle()).toBe('Sample Studio')
})

test.each([
	['the request', () => tally.hold(/./)],
	['the keychain write', () => phone.hold(/keychain\.set/)],
	['the storage write', () => phone.hold(/storage\.set/)],
])('leaving during %s cancels, and saves nothing', async (_, hold) => {
	const release = hold()
	await submitToken(STUDIO_TOKEN)
	await goBack()
	release()
	await wait()
	expect(screen.getByLabelText('Connect account')).toBeOnTheScreen()
	expectNothingSaved()
})

test('leaving during a 429 wait sends nothing more', async () => {
	tally.fail(textReply(429, '', { 'retry-after': '10' }), { match: /users/ })
	tally.fail(FAULTS.rateLimited)
	await submitToken(STUDIO_TOKEN)
	await goBack()
	await wait(20_000)
	expect(takeRequests()).toHaveLength(3)
})
