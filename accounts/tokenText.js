/** Finds the token in text as people paste it: out of a chat, a note, a header or a settings file. */

const MIN_LENGTH = 10
export const MAX_TOKEN_LENGTH = 4096

const INVISIBLE = /\p{Cf}/gu
const DASHES = /[\u2010-\u2015\u2212]/g
const QUOTES = /["'`\u2018-\u201f\u00ab\u00bb\u2039\u203a\u300c-\u300f]/g

/** A word that starts with Tally's prefix. Other words around one are not part of the token. */
const KEY = /(?:^|[^a-z0-9-])tly-([^\s,;<]+)/gi
const CLOSING_PUNCTUATION = /[.:!?)\]}>*~\\\u3001\u3002]+$/

const keysIn = (text) =>
	[...text.matchAll(KEY)]
		.map(([, body]) => `tly-${body.replace(CLOSING_PUNCTUATION, '')}`)
		// Pasting twice into a masked field is easy to miss.
		.map((key) => key.replace(/^(.+?)\1+$/, '$1'))

/** `{ token }` to send to Tally, or `{ error }` to show. Whether a token is good is left to Tally. */
export const parseToken = (input) => {
	if (input.length > MAX_TOKEN_LENGTH)
		return { error: 'Token is too long (over 4,096 characters). Copy just the token' }

	const text = input.replace(INVISIBLE, '').replace(DASHES, '-').replace(QUOTES, ' ').trim()
	const found = keysIn(text)
	const keys = new Set(found.filter((key) => key.length >= MIN_LENGTH))
	if (keys.size > 1) return { error: 'More than one token found. Paste just one' }

	const token = [...keys][0] ?? found[0] ?? text.replace(/^(authorization:\s*)?bearer\s+/i, '')
	if (!token) return { error: 'Enter your API token' }
	if (/[^\s!-~]/.test(token)) return { error: "Token has characters that can't be sent. Copy it again" }
	if (token.length < MIN_LENGTH) return { error: 'Token looks too short' }
	if (/\s/.test(token)) return { error: 'Token has spaces in it. Paste just the token' }
	return { token }
}
