import { phone, requireText } from '../phone'

/** Android stores a larger value, and then cannot read it back. */
const MAX_READABLE_BYTES = 2_000_000

export default {
	async getItem(key) {
		requireText(key)
		await phone.call(`storage.get ${key}`)
		const value = phone.storage.get(key) ?? null
		if (Buffer.byteLength(value ?? '') > MAX_READABLE_BYTES)
			throw new Error('Row too big to fit into CursorWindow')
		return value
	},
	async setItem(key, value) {
		requireText(key, value)
		await phone.call(`storage.set ${key}`, { writes: true })
		phone.storage.set(key, value)
	},
	async removeItem(key) {
		requireText(key)
		await phone.call(`storage.remove ${key}`, { writes: true })
		phone.storage.delete(key)
	},
	async getAllKeys() {
		await phone.call('storage.keys')
		return [...phone.storage.keys()]
	},
}
