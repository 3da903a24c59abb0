const randomDigit = (from, count) => (from + Math.floor(Math.random() * count)).toString(16)

/** A version 4 UUID. It names things on this phone and guards nothing, so `Math.random` will do. */
export const uuid = () =>
	'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place) =>
		place === 'x' ? randomDigit(0, 16) : randomDigit(8, 4),
	)
