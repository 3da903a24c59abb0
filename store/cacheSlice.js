/**
 * The open account's data, and the state of the latest request for each piece of it. Both are keyed
 * by the account's id plus the query's path. No other account's data is ever in memory.
 */
import { createSlice, isAnyOf } from '@reduxjs/toolkit'

import { accountConnected, accountOpened, launched } from './events'
import { load } from './load'
import { cacheKey } from './queries'

const keyOf = ({ meta: { arg } }) => cacheKey(arg.accountId, arg.query)

// A reply counts only while its request is the latest. A pull, a switch, a removal or a new token ends that.
const ifAwaited = (reduce) => (state, action) => {
	const request = state.requests[keyOf(action)]
	if (request?.id !== action.meta.requestId) return
	request.isLoading = false
	reduce(state, action, request)
}

const cacheSlice = createSlice({
	name: 'cache',
	initialState: { accountId: null, entries: {}, isWritable: false, requests: {} },
	reducers: {
		/** The user looked at this query's data, which earns it a place on the disk. */
		entryRead(state, { payload: { path, at } }) {
			const entry = state.entries[cacheKey(state.accountId, { path })]
			if (entry) entry.readAt = at
		},
		/** Lets a list whose next page failed ask for it again. */
		pagingResumed(state, { payload: path }) {
			state.requests[cacheKey(state.accountId, { path })].failure = null
		},
	},
	extraReducers: (builder) =>
		builder
			.addCase(load.pending, (state, action) => {
				const { requestId, arg } = action.meta
				const key = keyOf(action)
				state.requests[key] = {
					id: requestId,
					isLoading: true,
					failure: null,
					isNextPage: !arg.refresh,
					refresh: arg.refresh ?? state.requests[key].refresh,
				}
			})
			.addCase(
				load.fulfilled,
				ifAwaited((state, action, { isNextPage }) => {
					const { data, fetchedAt } = action.payload
					const previous = state.entries[keyOf(action)]
					state.entries[keyOf(action)] = {
						data,
						fetchedAt: isNextPage ? previous.fetchedAt : fetchedAt,
						readAt: previous?.readAt,
					}
				}),
			)
			.addCase(
				load.rejected,
				ifAwaited((state, action, request) => {
					request.failure = action.payload
				}),
			)
			.addMatcher(isAnyOf(launched, accountConnected, accountOpened), (state, { payload }) => ({
				...payload.cache,
				requests: {},
			})),
})

export const { entryRead, pagingResumed } = cacheSlice.actions

/** What the phone has for a query of the open account: `{ data, fetchedAt, readAt }`, or undefined. */
export const selectEntry = ({ cache }, query) => cache.entries[cacheKey(cache.accountId, query)]

/** The latest request for a query since the account was opened, or undefined. */
export const selectRequest = ({ cache }, query) => cache.requests[cacheKey(cache.accountId, query)]

export default cacheSlice
