/** When a query of the open account goes to the network. Each of these is a thunk. */
import { STALE_AFTER_MS } from '../config'
import { pagingResumed, selectEntry, selectRequest } from './cacheSlice'
import { load } from './load'
import { batchSize, dueForReader, EMPTY_LIST, hasPagesLeft, startPass } from './paging'

/** Asks again from the top. A list keeps its rows, unless `fromScratch` takes it back to page 1. */
export const refresh =
	(query, { fromScratch = false } = {}) =>
	(dispatch, getState) => {
		const { cache, device } = getState()
		const kept = fromScratch ? undefined : selectEntry(getState(), query)?.data
		return dispatch(
			load({
				accountId: cache.accountId,
				query,
				from: query.readPage && startPass(kept ?? EMPTY_LIST),
				refresh: { at: Date.now(), reconnections: device.reconnections },
			}),
		)
	}

/** Refreshes, unless that was done without failure in the last minute and on the present connection. */
export const refreshIfStale = (query) => (dispatch, getState) => {
	const request = selectRequest(getState(), query)
	const isFresh =
		request &&
		!request.failure &&
		request.refresh.reconnections === getState().device.reconnections &&
		Date.now() - request.refresh.at <= STALE_AFTER_MS
	if (!isFresh) dispatch(refresh(query))
}

/** Takes up again whatever failed. */
export const retry = (query) => (dispatch, getState) => {
	const request = selectRequest(getState(), query)
	if (request?.failure) dispatch(request.isNextPage ? pagingResumed(query.path) : refresh(query))
}

const loadNext = (query, plan) => (dispatch, getState) => {
	const request = selectRequest(getState(), query)
	if (!request || request.isLoading || request.failure) return
	const { from, pages } = plan(selectEntry(getState(), query).data)
	if (from) dispatch(load({ accountId: getState().cache.accountId, query, from, pages }))
}

/** Loads the next page if a reader who can see the row at `index` is about to need it. */
export const loadForReader = (query, index) =>
	loadNext(query, (list) => ({ from: dueForReader(list, index) }))

/** Loads the next few pages of a list that is wanted whole. */
export const loadTowardsEnd = (query) =>
	loadNext(query, (list) => ({ from: hasPagesLeft(list) && list, pages: batchSize(list) }))
