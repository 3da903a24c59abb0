import { inspect } from 'node:util'

import { screen } from '@testing-library/react-native'

import { FAULTS } from '../api/standIn'
import { BAKERY_TOKEN, STUDIO_TOKEN } from '../api/standIn/demoAccounts'
import * as app from '../testing/app'
import { phone } from '../testing/phone'
import { tally } from '../testing/tally'

const mockSeen = []

// The real store, with one more middleware that notes every action and state.
jest.mock('@reduxjs/toolkit', () => {
	const toolkit = jest.requireActual('@reduxjs/toolkit')
	const record = (store) => (next) => (action) => {
		const result = next(action)
		mockSeen.push(action, store.getState())
		return result
	}
	return {
		...toolkit,
		configureStore: (options) =>
			toolkit.configureStore({
				...options,
				middleware: (defaults) => options.middleware(defaults).concat(record),
			}),
	}
})

const NEW_TOKEN = 'tly-SecondStudioKey0123'
const WRONG_TOKEN = 'tly-NotAKeyThatTallyKnows'

const step = async (action, ...args) => {
	await action(...args)
	const routes = screen.UNSAFE_root.findAll(({ props }) => props.route).map(({ props }) => props.route)
	mockSeen.push(routes, [...phone.storage], [...phone.files])
}

test('no flow, failed or not, puts a token anywhere but the keychain and its header', async () => {
	const faults = [
		FAULTS.unauthorized,
		FAULTS.serverError,
		FAULTS.loginPage,
		FAULTS.offline,
		FAULTS.timeout,
		FAULTS.rateLimited,
	]
	const underEachFault = async (action, ...args) => {
		for (const fault of faults) {
			tally.fail(fault)
			await step(action, ...args)
			await step(app.wait, 15_000)
			tally.recover()
		}
	}

	await step(app.launchConnected, WRONG_TOKEN)
	await underEachFault(app.submitToken, STUDIO_TOKEN)
	for (const write of [/keychain\.set/, /storage\.set/]) {
		phone.fail(write, 1)
		await step(app.submitToken, STUDIO_TOKEN)
	}
	phone.clipboard = STUDIO_TOKEN
	for (const label of ['Paste', 'Connect', 'Project brief', 'Copy link', 'Open in browser', 'View responses'])
		await step(app.tap, label)
	await underEachFault(app.pull)
	for (const label of ['Sample Cycle Works', 'Open moodboard.pdf']) await step(app.tap, label)

	phone.fail(/keychain\.get/, 2)
	await step(app.relaunch)
	tally.accounts[0].token = NEW_TOKEN
	await step(app.pull)
	await step(app.tap, 'Token rejected — update it')
	await step(app.submitToken, NEW_TOKEN)
	await step(app.connectAnother, BAKERY_TOKEN)
	await step(app.switchTo, 'Sample Studio')
	await step(app.remove, 'Sample Studio')

	const { announced, opened, calls, clipboard } = phone
	const requests = tally.requests.map(({ url, host, headers: { authorization, ...others } }) => [
		url,
		others,
		host !== 'api.tally.so' && authorization,
	])
	const everything = inspect([mockSeen, global.logs, announced, opened, calls, clipboard, requests], {
		depth: null,
		maxArrayLength: null,
		maxStringLength: null,
		showHidden: true,
		breakLength: Infinity,
	})
	expect(phone.tokens()).toEqual([BAKERY_TOKEN])
	expect(everything).toContain('accountConnected')
	expect(everything).toContain('storage.tally.so')
	expect(
		[STUDIO_TOKEN, BAKERY_TOKEN, NEW_TOKEN, WRONG_TOKEN].filter((token) => everything.includes(token)),
	).toEqual([])
})
