import fc from 'fast-check'

import { cases } from '../testing/cases/tokens.json'
import { parseToken } from './tokenText'

const KEY = 'tly-MadeUpKey0123456789MadeUpKey0123'
const key = fc.stringMatching(/^tly-[A-Za-z0-9]{20,40}$/)

test.each(cases)('$case', ({ input, sends, error }) => {
	expect(parseToken(input)).toEqual(error ? { error } : { token: sends })
})

test.each([
	`Here is the recently-made key: ${KEY}.`,
	`(${KEY})`,
	`*${KEY}*`,
	`\`\`\`${KEY}\`\`\``,
	`{"token":"${KEY}","note":"x"}`,
	`curl -H 'Authorization: Bearer ${KEY}' https://api.tally.so/forms`,
	`[06/01/2027, 10:02] Client: ${KEY} 👍`,
	`キー：${KEY}。`,
	`It starts with tly-abc: ${KEY}`,
	KEY + KEY,
])('finds the key in %s', (input) => {
	expect(parseToken(input)).toEqual({ token: KEY })
})

test.each([
	['a key cut short by an ellipsis', 'tly-MadeUpKey012…', /can't be sent/],
	['a control character', 'tly-MadeUp\u0000Key012', /can't be sent/],
	['several words and no key', 'my shopping list', /has spaces/],
	['4,097 characters', 'a'.repeat(4097), /too long/],
])('refuses %s, and names the cause', (_, input, cause) => {
	expect(parseToken(input).error).toMatch(cause)
})

test.each(['0123456789', 'a'.repeat(4096), 'abc+/def.ghi_jkl==', 'next-tly-format-token'])(
	'leaves an unknown format to Tally (%#)',
	(token) => {
		expect(parseToken(token)).toEqual({ token })
	},
)

test('a key survives any wrapping and any invisible characters', () => {
	const before = fc.constantFrom('', ' ', '\n', '\u00a0', '"', '“', 'Bearer ', 'KEY=', 'key: ', '<', 'voilà ')
	const after = fc.constantFrom('', ' ', '\r\n', '"', '”', '.', ',', ';', '>', '\nthanks', ' 2026-04-05')
	const marks = fc.array(
		fc.tuple(fc.nat(), fc.constantFrom('\u200b', '\u200e', '\u2060', '\u00ad', '\ufeff')),
	)
	fc.assert(
		fc.property(key, before, after, marks, (token, start, end, invisible) => {
			const characters = [...(start + token + end)]
			invisible.forEach(([at, mark]) => characters.splice(at % characters.length, 0, mark))
			expect(parseToken(characters.join(''))).toEqual({ token })
		}),
	)
})

test('two different keys are never resolved by guessing', () => {
	fc.assert(
		fc.property(key, key, fc.constantFrom(' ', '\n', ',', ' or '), (one, other, between) => {
			fc.pre(one !== other)
			expect(parseToken(one + between + other).error).toMatch(/More than one/)
		}),
	)
})

test('any text gives an error, or a token that is safe in a header', () => {
	const piece = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.constant('tly-'), key)
	fc.assert(
		fc.property(fc.array(piece, { maxLength: 4 }), (pieces) => {
			const { token, error } = parseToken(pieces.join(''))
			expect(error ?? token).toMatch(error ? /^[A-Z]/ : /^[!-~]{10,4096}$/)
		}),
	)
})
