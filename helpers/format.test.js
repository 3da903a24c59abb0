import { execFileSync } from 'node:child_process'

import { transformFileSync } from '@babel/core'
import fc from 'fast-check'
import moment from 'moment/min/moment-with-locales'

import { formatCalendarDay, formatCountOf, formatDateTime, formatRecentTime } from './format'
import { closestLocale } from './locale'

const compiled = (file) =>
	transformFileSync(require.resolve(file), {
		configFile: false,
		plugins: ['@babel/plugin-transform-modules-commonjs'],
	}).code

// A process takes its locale and time zone when it starts, so each pair gets a process of its own.
const formatOnDevice = (locale, TZ) => {
	const script = `
		const run = (code, load) => { const exports = {}; new Function('exports', 'require', code)(exports, load); return exports }
		const locale = run(${JSON.stringify(compiled('./locale'))})
		const format = run(${JSON.stringify(compiled('./format'))}, (name) => (name === './locale' ? locale : require(name)))
		console.log(JSON.stringify([format.formatDateTime('2024-01-15T03:30:00Z'), format.formatCalendarDay('2024-01-15')]))`
	return JSON.parse(
		execFileSync(process.execPath, ['-e', script], { env: { TZ, LC_ALL: locale.replace('-', '_') } }),
	)
}

test.each([
	['en-US', 'America/Los_Angeles', 'Jan 14, 2024 7:30 PM', 'January 15, 2024'],
	['en-GB', 'Europe/London', '15 Jan 2024 03:30', '15 January 2024'],
	['de-DE', 'Europe/Berlin', '15. Jan. 2024 04:30', '15. Januar 2024'],
	['ja-JP', 'Asia/Tokyo', '2024年1月15日 12:30', '2024年1月15日'],
	['to-TO', 'Pacific/Tongatapu', 'Jan 15, 2024 4:30 PM', 'January 15, 2024'],
	['haw-US', 'Pacific/Honolulu', 'Jan 14, 2024 5:30 PM', 'January 15, 2024'],
])('%s in %s', (locale, zone, instant, day) => {
	expect(formatOnDevice(locale, zone)).toEqual([instant, day])
})

test.each([
	['de-AT', 'de-at'],
	['pt-BR', 'pt-br'],
	['zh-Hans-HK', 'zh-cn'],
	['zh-Hant', 'zh-tw'],
	['sr-Cyrl-RS', 'sr-cyrl'],
	['no-NO', 'nb'],
	['en-US-u-ca-gregory', 'en'],
])('%s is shown with the locale %s', (tag, name) => {
	expect(closestLocale(tag, moment.locales())).toBe(name)
})

test('only a loaded locale is ever named', () => {
	fc.assert(
		fc.property(fc.string(), (tag) => moment.locales().includes(closestLocale(tag, moment.locales()))),
	)
})

test('a recent time has its day unless it is today', () => {
	expect(formatRecentTime('2027-01-06T08:05:00Z')).toBe('8:05 AM')
	expect(formatRecentTime('2027-01-05T23:05:00Z')).toBe('Jan 5, 2027 11:05 PM')
})

test('what is missing or impossible is not made up', () => {
	expect(formatDateTime(null)).toBe('—')
	expect(formatCalendarDay('2024-02-30')).toBe('2024-02-30')
	expect([null, 1, 1200].map((count) => formatCountOf(count, 'form'))).toEqual([
		'— forms',
		'1 form',
		'1,200 forms',
	])
})
