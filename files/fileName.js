/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_STEM = 50

/** A name that is safe as the last part of a path. It keeps the extension, by which iOS picks a viewer. */
export const safeFileName = (name) => {
	const plain = name.replace(/[^\p{L}\p{M}\p{N} ._()-]+/gu, '_').replace(/^[. _]+|[. ]+$/g, '')
	const extension = /\.[a-z0-9]{1,10}$/i.exec(name.trim())?.[0] ?? ''
	const stem = plain.endsWith(extension) ? plain.slice(0, plain.length - extension.length) : ''
	return ([...stem].slice(0, MAX_STEM).join('') || 'file') + extension
}
