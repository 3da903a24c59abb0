import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectEntry, selectRequest } from '../store/cacheSlice'
import { selectWakeUps } from '../store/deviceSlice'
import { refreshIfStale, retry } from '../store/requests'

/**
 * A query of the open account: what the phone has at once, and fresher data when it comes. It is
 * checked for staleness on mount, on a return to the foreground and when the connection comes back.
 *
 * @param query From `store/queries.js`. It must keep its identity between renders.
 */
export const useQuery = (query) => {
	const dispatch = useDispatch()
	const entry = useSelector((state) => selectEntry(state, query))
	const request = useSelector((state) => selectRequest(state, query))
	const wakeUps = useSelector(selectWakeUps)

	useEffect(() => {
		dispatch(refreshIfStale(query))
	}, [dispatch, query, wakeUps])

	return {
		data: entry?.data,
		fetchedAt: entry?.fetchedAt,
		isLoading: request?.isLoading ?? true,
		failure: request?.failure ?? null,
		retry: () => dispatch(retry(query)),
	}
}
