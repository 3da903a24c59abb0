/** Every address that the app knows. All of them are Tally's. */
export const API_URL = 'https://api.tally.so'
export const FORM_LINK_BASE = 'https://tally.so/r'
export const DASHBOARD_URL = 'https://tally.so/dashboard'
export const TOKEN_PAGE_URL = 'https://tally.so/settings/api-keys'

/** Rows in a page of forms or responses. */
export const PAGE_SIZE = 50

/** How long a request, or a file download that makes no progress, may take. */
export const TIMEOUT_MS = 15_000

/** How old data may be before coming back to it refreshes it. */
export const STALE_AFTER_MS = 60_000
