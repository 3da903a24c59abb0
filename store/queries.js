/**
 * The things that screens can ask for. A query has a `path`, which names it in the cache, and either
 * `read(api)` for a single value or `readPage(api, page)` for a paged list.
 */
import { Failure, failureOf } from '../api/failures'

/** Where a query's data lives, in memory and on the disk. */
export const cacheKey = (accountId, { path }) => accountId + path

export const WORKSPACES = { path: '/workspaces', read: (api) => api.listWorkspaces() }

export const FORMS = { path: '/forms', readPage: (api, page) => api.listForms(page) }

/** One form's detail. That it is gone is data too: it has to outlast the request, offline as well. */
export const formQuery = (formId) => ({
	path: `/forms/${formId}`,
	async read(api) {
		const seenAt = Date.now()
		try {
			return await api.getForm(formId)
		} catch (error) {
			if (failureOf(error) !== Failure.NOT_FOUND) throw error
			return { id: formId, status: 'DELETED', isGone: true, seenAt }
		}
	},
})

/** One form's responses under one `ResponseFilter`. */
export const responsesQuery = (formId, filter) => ({
	path: `/forms/${formId}/responses/${filter}`,
	readPage: (api, page) => api.listResponses(formId, filter, page),
})
