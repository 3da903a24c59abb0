import { phone, requireText } from '../phone'

export const { ACCESSIBLE, STORAGE_TYPE } = jest.requireActual(
	'../../node_modules/react-native-keychain/src/enums',
)

/** Like iOS, it deletes an existing entry before it tries to write. */
export const setGenericPassword = async (username, password, { service, ...options }) => {
	requireText(username, password, service)
	if (!username || !password) throw new Error('You passed empty or null username/password')
	phone.keychain.delete(service)
	await phone.call(`keychain.set ${service}`, { writes: true })
	phone.keychain.set(service, { username, password, options })
	return { service, storage: options.storage }
}

/** Resolves to false for a missing entry. */
export const getGenericPassword = async ({ service }) => {
	requireText(service)
	await phone.call(`keychain.get ${service}`)
	const entry = phone.keychain.get(service)
	return entry ? { service, username: entry.username, password: entry.password } : false
}

/** Resolves to true, whether or not the entry existed. */
export const resetGenericPassword = async ({ service }) => {
	requireText(service)
	await phone.call(`keychain.reset ${service}`, { writes: true })
	phone.keychain.delete(service)
	return true
}

/** Lists every entry, the app's tokens or not. */
export const getAllGenericPasswordServices = async () => {
	await phone.call('keychain.list')
	return [...phone.keychain.keys()]
}
