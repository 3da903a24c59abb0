/**
 * One form from several copies of it, such as its row and its detail. The copy seen last wins, field
 * by field, so a form that is gone keeps its name and a row gains the detail's question count.
 */
export const latestForm = (...copies) =>
	copies
		.filter(Boolean)
		.sort((a, b) => a.seenAt - b.seenAt)
		.reduce((form, copy) => ({
			...form,
			...Object.fromEntries(Object.entries(copy).filter(([, value]) => value !== null)),
			isGone: copy.isGone,
		}))
