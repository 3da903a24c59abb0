/** Turns any JSON that Tally holds as an answer into one of the few shapes that a screen can show. */
import { isRecord, recordsOf, textOf } from './fields'

export const MAX_NESTING = 20
const TOO_DEEP = `This answer is nested too deeply to show (over ${MAX_NESTING} levels).`

const FILE_TYPES = ['FILE_UPLOAD', 'SIGNATURE']

const isContainer = (value) => typeof value === 'object' && value !== null

const isDeeperThan = (levels, value) =>
	isContainer(value) && (levels === 0 || Object.values(value).some((item) => isDeeperThan(levels - 1, item)))

const labelled = (label, value) => {
	const text = asText(value)
	return text && `${label}: ${text}`
}

const asLines = (value) =>
	(Array.isArray(value)
		? value.map(asText)
		: Object.entries(value).map(([key, item]) => labelled(key, item))
	).filter(Boolean)

const asText = (value) => {
	if (typeof value === 'boolean') return value ? 'Yes' : 'No'
	if (!isContainer(value)) return String(value ?? '').trim()
	const text = asLines(value).join(', ')
	return text && isRecord(value) ? `(${text})` : text
}

// A field is titled "Question [Row]", and either part may hold brackets of its own.
const rowName = (field, question) => {
	const title = textOf(field?.title) ?? ''
	const prefix = `${textOf(question.title)} [`
	const start = title.startsWith(prefix) ? prefix.length : title.indexOf('[') + 1
	return textOf(start > 0 && title.endsWith(']') ? title.slice(start, -1) : title)
}

// Rows follow the form's order. Those that the form no longer names come last.
const matrixLines = (answer, question) => {
	const fields = recordsOf(question.fields)
	return Object.keys(answer)
		.map((id) => {
			const index = fields.findIndex((field) => field.uuid === id || field.blockGroupUuid === id)
			return { id, index: index < 0 ? fields.length : index }
		})
		.sort((a, b) => a.index - b.index)
		.map(({ id, index }, position) =>
			labelled(rowName(fields[index], question) ?? `Row ${position + 1}`, answer[id]),
		)
		.filter(Boolean)
}

// With no question to go by, an upload is known by its fields.
const isFile = (item, question) =>
	isRecord(item) && textOf(item.url) && (FILE_TYPES.includes(question?.type) || 'mimeType' in item)

const toFile = ({ name, url, mimeType }) => ({
	name: textOf(name) ?? 'Untitled file',
	url: textOf(url),
	mimeType: textOf(mimeType),
})

const asList = (answer, question) => {
	if (question?.type === 'MATRIX' && isRecord(answer)) return matrixLines(answer, question)
	if (isFile(answer, question)) return [toFile(answer)]
	if (isRecord(answer)) return asLines(answer)
	return answer
		.map((item) => {
			if (isFile(item, question)) return toFile(item)
			return isRecord(item) ? asLines(item).join(', ') : asText(item)
		})
		.filter(Boolean)
}

/**
 * An answer as text, a number, a list of lines and files, or null where nothing was answered.
 *
 * @param question The question as Tally sent it, if it did.
 */
export const toAnswerValue = (answer, question) => {
	if (typeof answer === 'number') return answer
	if (!isContainer(answer)) return asText(answer) || null
	if (isDeeperThan(MAX_NESTING, answer)) return TOO_DEEP
	const list = asList(answer, question)
	return list.length > 0 ? list : null
}
