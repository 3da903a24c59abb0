/** The keychain as `localStorage`. It is not secure: give the preview no real token on a shared computer. */
const PREFIX = 'keychain:'

export const ACCESSIBLE = {}
export const STORAGE_TYPE = {}

/** Stores an entry. */
export const setGenericPassword = async (username, password, { service }) => {
	localStorage.setItem(PREFIX + service, JSON.stringify({ username, password }))
	return { service }
}

/** An entry, or false. */
export const getGenericPassword = async ({ service }) =>
	JSON.parse(localStorage.getItem(PREFIX + service)) ?? false

/** Deletes an entry. */
export const resetGenericPassword = async ({ service }) => {
	localStorage.removeItem(PREFIX + service)
	return true
}

/** The names of all entries. */
export const getAllGenericPasswordServices = async () =>
	Object.keys(localStorage)
		.filter((key) => key.startsWith(PREFIX))
		.map((key) => key.slice(PREFIX.length))
