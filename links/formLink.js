import { FORM_LINK_BASE } from '../config'

const NO_LINK = {
	DRAFT: 'This form is a draft, so it has no public link yet. Publish it on the web dashboard.',
	BLANK:
		'This form is blank, so it has no public link yet. Add questions and publish it on the web dashboard.',
	DELETED:
		'This form was deleted, so its link no longer works. You may be able to restore it on the web dashboard.',
}
const GONE = 'This form was deleted, or this account lost access to it. Check on the web dashboard.'
const UNKNOWN_STATUS = "Tally doesn't list this form as published. Check on the web dashboard."
const CLOSED = 'This form is closed: the link works, but it takes no new responses.'
const EDITED = 'This form has unpublished edits. The link shows the last published version.'
const OFFLINE = 'Opening the form needs a connection.'

/** A form's public link. */
export const formLink = (formId) => `${FORM_LINK_BASE}/${encodeURIComponent(formId)}`

/**
 * The one rule for what may be done with a form's link.
 *
 * @returns {{canCopy: boolean, canOpen: boolean, note: string}} The note says why not, or what to
 *   know before sharing. It is empty when there is nothing to say.
 */
export const linkRule = (form, isOnline = true) => {
	if (form.status !== 'PUBLISHED') {
		return {
			canCopy: false,
			canOpen: false,
			note: form.isGone ? GONE : (NO_LINK[form.status] ?? UNKNOWN_STATUS),
		}
	}
	const notes = [form.isClosed && CLOSED, form.hasUnpublishedEdits && EDITED, !isOnline && OFFLINE]
	return { canCopy: true, canOpen: isOnline, note: notes.filter(Boolean).join(' ') }
}
