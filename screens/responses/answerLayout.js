/** Matches a response's answers to the form's questions, for its row and for its detail. */
import { formatCalendarDay } from '../../helpers/format'

const PREVIEW_LENGTH = 200

// An answer's lines, where each is text or a file.
const linesOf = (value, question) =>
	[value].flat().map((line) => {
		if (typeof line === 'object') return line
		return question?.type === 'INPUT_DATE' ? formatCalendarDay(String(line)) : String(line)
	})

const valuesByQuestion = ({ answers }) => {
	const values = new Map()
	answers.forEach(({ questionId, value }) =>
		values.set(questionId, [...(values.get(questionId) ?? []), value]),
	)
	return values
}

/**
 * A response as blocks of `{ id, title, lines, isList }`, in the form's order. A block with no lines
 * is unanswered. Answers whose question Tally does not list come last, under "Other answers".
 */
export const answerBlocks = (response, questions) => {
	const values = valuesByQuestion(response)
	const toBlock = (question, given) => ({
		id: question.id,
		title: question.title,
		lines: given.flatMap((value) => linesOf(value, question)),
		isList: given.length > 1 || given.some(Array.isArray),
	})

	const blocks = questions
		.filter(({ id, isDeleted }) => !isDeleted || values.has(id))
		.map((question) => toBlock(question, values.get(question.id) ?? []))

	questions.forEach(({ id }) => values.delete(id))
	const orphans = [...values.values()].flat()
	return orphans.length > 0 ? [...blocks, toBlock({ id: '', title: 'Other answers' }, orphans)] : blocks
}

/** The first answer in the form's order, hidden fields aside, as one short line. Empty if there is none. */
export const previewOf = ({ answers }, questions) => {
	const values = new Map(answers.map(({ questionId, value }) => [questionId, value]))
	const question = questions.find(({ id, type }) => type !== 'HIDDEN_FIELDS' && values.has(id))
	const value = question
		? values.get(question.id)
		: answers.find(({ questionId }) => !questions.some(({ id }) => id === questionId))?.value
	return linesOf(value ?? [], question)
		.map((line) => line.name ?? line)
		.join(', ')
		.slice(0, PREVIEW_LENGTH)
		.replace(/\s+/g, ' ')
}
