const MAX_LABEL_LENGTH = 100

/** What an account is called: its label, or else its user's name, or else their email. */
export const accountName = ({ label, userName, userEmail }) =>
	label || userName || userEmail || 'Tally account'

/** `{ label }`, which is null if nothing visible was typed, or `{ error }`. */
export const parseLabel = (input) => {
	const label = input.replace(/\s+/g, ' ').trim()
	if (label.length > MAX_LABEL_LENGTH)
		return { error: `Label is too long (over ${MAX_LABEL_LENGTH} characters)` }
	return { label: /[^\s\p{Cf}]/u.test(label) ? label : null }
}
