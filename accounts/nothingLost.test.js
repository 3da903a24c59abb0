/**
 * Random sequences of what users, phones and networks do, run against the real store. Steps overlap:
 * each starts its work and lets only a little time pass. Set SEQUENCES for a longer run.
 */
import fc from 'fast-check'

import { FAULTS } from '../api/standIn'
import { makeAccount } from '../api/standIn/generate'
import { createStore } from '../store'
import { selectAccounts, selectActiveAccount } from '../store/accountsSlice'
import { connectionChanged, selectLaunch } from '../store/deviceSlice'
import { FORMS, WORKSPACES } from '../store/queries'
import { refresh } from '../store/requests'
import { phone } from '../testing/phone'
import { resetTally, tally } from '../testing/tally'
import { connectAccount } from './connect'
import { readToken } from './keychain'
import { launch } from './launch'
import { removeAccount, switchAccount } from './manage'

const SEQUENCES = Number(process.env.SEQUENCES ?? 300)
const USERS = ['Ash', 'Birch', 'Cedar']
const NATIVE_CALLS = [
	/storage\.set saved/,
	/storage\.set cache/,
	/storage\.get/,
	/storage\.remove/,
	/keychain\.set/,
	/keychain\.get/,
	/keychain\.reset/,
	/files\./,
]

const userOf = ({ userId }) => userId.replace('-user', '')

/** The app's process, and the model: what the user has been led to believe. */
const createWorld = () => ({
	store: null,
	/** Users whose connect succeeded, and who have not been asked to go since. */
	kept: new Set(),
	removing: [],
	/** Ids of accounts whose removal ended with no warning. */
	removed: new Set(),
	owners: new Map(),
	connects: [],
})

const start = (world) => {
	phone.endProcess()
	world.removing = []
	world.store = createStore({ readToken })
	world.store.dispatch(launch())
}

const isReady = ({ store }) => selectLaunch(store.getState()) === 'ready'

const pick = ({ store }, index) => {
	const accounts = selectAccounts(store.getState())
	return accounts[index % accounts.length]
}

const STEPS = {
	async connect(world, index) {
		if (!isReady(world)) return
		const controller = new AbortController()
		world.connects.push(controller)
		const { token } = tally.accounts[index % USERS.length]
		const { account } = await world.store.dispatch(
			connectAccount({ token, labelFor: () => null, signal: controller.signal }),
		)
		if (account && !world.removing.includes(account.id)) world.kept.add(userOf(account))
	},
	cancel: (world) => world.connects.pop()?.abort(),
	switch: (world, index) => pick(world, index) && world.store.dispatch(switchAccount(pick(world, index).id)),
	async remove(world, index) {
		const account = pick(world, index)
		if (!account) return
		world.kept.delete(userOf(account))
		world.removing.push(account.id)
		const failedBefore = phone.failed.length
		await world.store.dispatch(removeAccount(account.id))
		const wasWarned = phone.failed.slice(failedBefore).includes('storage.set saved')
		if (!wasWarned) world.removed.add(account.id)
	},
	refresh({ store }) {
		if (selectActiveAccount(store.getState()))
			[FORMS, WORKSPACES].forEach((query) => store.dispatch(refresh(query)))
	},
	download({ store }) {
		const account = selectActiveAccount(store.getState())
		if (account) phone.files.set(`/cache/downloads/${account.id}/1/a.pdf`, '')
	},
	revoke: (world, index) => (tally.accounts[index % USERS.length].token += 'x'),
	network({ store }, index) {
		tally.recover()
		if (index % 3 === 0) tally.fail(FAULTS.offline)
		store.dispatch(connectionChanged(index % 3 !== 0))
	},
	slowReplies: (world, index) => (tally.delayMs = (index % 4) * 150),
	slowPhone: (world, index) => (phone.delayMs = (index % 3) * 10),
	fault: (world, index) => phone.fail(NATIVE_CALLS[index % NATIVE_CALLS.length], 1 + (index % 3)),
	killLater: (world, index) => (phone.writesUntilKill = index % 5),
	relaunch: start,
}

const expectOnlyDataOf = (world, accountId, data) => {
	const strangers = USERS.filter((user) => user !== world.owners.get(accountId) && data.includes(`${user}-`))
	expect(strangers).toEqual([])
}

const checkStep = (world) => {
	const state = world.store.getState()
	;[...selectAccounts(state), ...phone.savedAccounts()].forEach((account) =>
		world.owners.set(account.id, userOf(account)),
	)

	// No saved account is lost.
	for (const user of world.kept) {
		const saved = phone.savedAccounts().filter((account) => userOf(account) === user)
		expect(saved).toHaveLength(1)
		expect(phone.keychain.get(saved[0].tokenRef)?.password).toContain(user)
		if (isReady(world)) expect(selectAccounts(state).map(userOf)).toContain(user)
	}
	// No account shows, or stores, another's data.
	expectOnlyDataOf(world, state.accounts.activeAccountId, JSON.stringify(state.cache.entries))
	for (const [key, value] of phone.storage) {
		if (key.startsWith('cache:')) expectOnlyDataOf(world, key.slice('cache:'.length), value)
	}
	// No token is outside the keychain.
	expect(JSON.stringify([state, ...phone.storage, ...phone.files])).not.toContain('tly-')
}

// A removed account leaves nothing, and neither does a connect that failed or was cut short.
const checkAfterRelaunch = async (world) => {
	phone.recover()
	start(world)
	await jest.advanceTimersByTimeAsync(1000)
	checkStep(world)

	const saved = phone.savedAccounts()
	const everything = JSON.stringify([...phone.storage, ...phone.files])
	const gone = [...world.owners.keys()].filter(
		(id) => world.removed.has(id) || !saved.some((account) => account.id === id),
	)
	expect(gone.filter((id) => everything.includes(id))).toEqual([])
	expect(
		[...phone.keychain.keys()].filter((name) => !saved.some(({ tokenRef }) => tokenRef === name)),
	).toEqual([])
}

const step = fc.record({
	name: fc.constantFrom(
		...Object.keys(STEPS),
		'connect',
		'connect',
		'connect',
		'switch',
		'refresh',
		'refresh',
		'remove',
	),
	index: fc.nat(23),
	thenMs: fc.constantFrom(0, 10, 25, 200, 500),
})

test(
	'no sequence loses an account, mixes two up, leaves one behind or leaks a token',
	() =>
		fc.assert(
			fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 50, size: 'max' }), async (steps) => {
				phone.reset()
				resetTally(USERS.map((name) => makeAccount(name, { forms: 2 })))
				const world = createWorld()
				start(world)
				await jest.advanceTimersByTimeAsync(0)

				const crashes = []
				for (const { name, index, thenMs } of steps) {
					Promise.resolve(STEPS[name](world, index)).catch((error) => crashes.push(error))
					await jest.advanceTimersByTimeAsync(thenMs)
					checkStep(world)
					if (phone.writesUntilKill < 0) start(world)
				}
				await checkAfterRelaunch(world)
				expect(crashes).toEqual([])
			}),
			{ numRuns: SEQUENCES },
		),
	SEQUENCES * 500,
)
