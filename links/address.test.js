import fc from 'fast-check'

import { isHttps, isOnTally } from './address'
import { formLink } from './formLink'

test('a form link is the base and the encoded id, and nothing else', () => {
	expect(formLink('wBr1ef')).toBe('https://tally.so/r/wBr1ef')
	expect(formLink('a/b?c #é')).toBe('https://tally.so/r/a%2Fb%3Fc%20%23%C3%A9')
})

test.each([
	['https://storage.tally.so/private/a.pdf?id=1', true, true],
	['https://tally.so', true, true],
	['https://tally.so.example.com/a', true, false],
	['https://nottally.so/a', true, false],
	['https://example.com/?e=a@tally.so', true, false],
	['https://tally.so@example.com/a', false, false],
	['https://example.com\\.tally.so/a', false, false],
	['http://tally.so/a', false, false],
	['file:///a.pdf', false, false],
	['https://', false, false],
	['', false, false],
])('%s: https %s, on Tally %s', (url, https, onTally) => {
	expect([isHttps(url), isOnTally(url)]).toEqual([https, onTally])
})

test('an address that passes as Tally is Tally to a standard parser too', () => {
	const part = fc.constantFrom(
		'tally.so',
		'tally.so',
		'storage.',
		'example.com',
		'.',
		'@',
		':',
		'/',
		'\\',
		'?',
		'#',
		'\t',
		'%2e',
	)
	fc.assert(
		fc.property(fc.array(part, { maxLength: 4 }), (parts) => {
			const url = `https://${parts.join('')}`
			return !isOnTally(url) || /(^|\.)tally\.so$/.test(new URL(url).hostname)
		}),
		{ numRuns: 3000 },
	)
})
