import { useCallback, useEffect } from 'react'
import { useDispatch } from 'react-redux'

import { EMPTY_LIST } from '../store/paging'
import { loadForReader, loadTowardsEnd, refresh } from '../store/requests'
import { useQuery } from './useQuery'

/**
 * `useQuery` for a paged list, in the shape that `PagedList` takes. With `wantsAll` every page is
 * loaded. Otherwise `reach(index)` loads them as a reader needs them.
 */
export const useList = (query, { wantsAll = false } = {}) => {
	const dispatch = useDispatch()
	const result = useQuery(query)
	const { data = EMPTY_LIST, isLoading, failure } = result

	useEffect(() => {
		if (wantsAll) dispatch(loadTowardsEnd(query))
	}, [dispatch, query, wantsAll, data, isLoading, failure])

	return {
		...result,
		rows: data.rows,
		isComplete: !data.hasMore,
		reach: useCallback((index) => dispatch(loadForReader(query, index)), [dispatch, query]),
		pull: () => dispatch(refresh(query, { fromScratch: !wantsAll })),
	}
}
