/** Dates and counts in the device's locale and time zone. */
import moment from 'moment/min/moment-with-locales'

import { closestLocale } from './locale'

/** Stands in for a value that Tally did not give. */
export const UNKNOWN = '—'

const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale
const numbers = new Intl.NumberFormat(deviceLocale)
moment.locale(closestLocale(deviceLocale, moment.locales()))

const format = (instant, pattern) => (instant ? moment(new Date(instant)).format(pattern) : UNKNOWN)

/** "Jan 15, 2024" */
export const formatDate = (instant) => format(instant, 'll')

/** "Jan 15, 2024 2:30 PM" */
export const formatDateTime = (instant) => format(instant, 'lll')

/** The time alone for today, and with its day otherwise. */
export const formatRecentTime = (instant) => format(instant, moment().isSame(instant, 'day') ? 'LT' : 'lll')

/** "January 15, 2024" for "2024-01-15" in every time zone. Text that is no such day stays as it is. */
export const formatCalendarDay = (text) => {
	const day = /^(\d{4}-\d\d-\d\d)(?:T[\d:.]+(?:Z|[+-][\d:]+)?)?$/.exec(text)?.[1]
	const date = day && moment(day, 'YYYY-MM-DD', true)
	return date?.isValid() ? date.format('LL') : text
}

/** "1,200" */
export const formatCount = (count) => (typeof count === 'number' ? numbers.format(count) : UNKNOWN)

/** "1 submission", "1,200 submissions" */
export const formatCountOf = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`
