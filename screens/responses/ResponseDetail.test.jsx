import { render, screen } from '@testing-library/react-native'
import fc from 'fast-check'
import { Provider } from 'react-redux'

import { MAX_NESTING } from '../../api/replies/answers'
import { toResponsesPage } from '../../api/replies/responses'
import { makeSubmission } from '../../api/standIn/generate'
import { createStore } from '../../store'
import { launchConnected, openResponses, tap, textsOf } from '../../testing/app'
import { cases } from '../../testing/cases/answers.json'
import { formOnTally } from '../../testing/tally'
import AnswerBlock from './AnswerBlock'
import { answerBlocks, previewOf } from './answerLayout'

const show = async (questions, answers) => {
	Object.assign(formOnTally('Project brief'), { questions, submissions: [makeSubmission('r1', answers)] })
	await launchConnected()
	await openResponses('Project brief')
	await tap('Jan 5, 2027 4:20 PM')
	return textsOf('answer').map((texts) => texts.filter((text) => text !== 'Open'))
}

const nested = (levels) => (levels === 0 ? 'core' : [nested(levels - 1)])

const MORE_CASES = [
	['false', 'CHECKBOXES', false, ['No']],
	['an object of blanks', 'HIDDEN_FIELDS', { source: '' }, ['No answer']],
	[
		'nested objects',
		'PAYMENT',
		{ card: { brand: 'Visa', last4: '0000' }, tags: ['a', 'b'] },
		['card: (brand: Visa, last4: 0000)', 'tags: a, b'],
	],
	['a list of objects', 'NEW_TYPE', [{ a: 1, b: 2 }, null, 0], ['a: 1, b: 2', '0']],
	['nesting at the limit', 'NEW_TYPE', nested(MAX_NESTING), ['core']],
	[
		'nesting past the limit',
		'NEW_TYPE',
		nested(MAX_NESTING + 1),
		['This answer is nested too deeply to show (over 20 levels).'],
	],
].map(([name, type, answer, shows]) => ({
	case: name,
	question: { type, title: 'Q' },
	answer,
	title: 'Q',
	shows,
}))

test.each([...cases, ...MORE_CASES])('$case', async ({ question, answer, title, shows }) => {
	expect(await show([{ id: 'q', ...question }], { q: answer })).toEqual([[title, ...shows]])
})

test("answers follow the form's order, deleted questions show only with an answer, and orphans come last", async () => {
	const questions = [
		{ id: 'a', title: 'Same title' },
		{ id: 'old', title: 'Deleted', isDeleted: true },
		{ id: 'b', title: 'Same title' },
		{ id: 'c', title: 'Skipped' },
	]
	expect(await show(questions, { b: 'second', stray: 'lost?', a: 'first', old: '' })).toEqual([
		['Same title', 'first'],
		['Same title', 'second'],
		['Skipped', 'No answer'],
		['Other answers', 'lost?'],
	])
	expect(screen.getByText('first').props.selectable).toBe(true)
	for (const text of ['Jan 5, 2027 4:20 PM', 'Complete', 'r1'])
		expect(screen.getByText(text)).toBeOnTheScreen()
})

test("a matrix follows the form's rows, whose names may hold brackets", async () => {
	const fields = ['Speed [ms]', 'Price'].map((row, index) => ({
		uuid: `r${index}`,
		title: `Rate [us] [${row}]`,
	}))
	const answers = { q: { r1: ['Poor'], r0: ['Good', 'Fair'] } }
	expect(await show([{ id: 'q', type: 'MATRIX', title: 'Rate [us]', fields }], answers)).toEqual([
		['Rate [us]', 'Speed [ms]: Good, Fair', 'Price: Poor'],
	])
})

test('a 100 kB answer is shown whole', async () => {
	const essay = `${'word 😀 '.repeat(9000)}${'😀'.repeat(9000)}`
	const [[, ...pieces]] = await show([{ id: 'q', title: 'Essay' }], { q: essay })
	expect(pieces.join('')).toBe(essay)
	expect(pieces.every((piece) => piece.isWellFormed())).toBe(true)
})

test('any JSON, under any question type, is drawn as text and loses none of its words', () => {
	const type = fc.constantFrom(
		'INPUT_TEXT',
		'MATRIX',
		'HIDDEN_FIELDS',
		'INPUT_DATE',
		'FILE_UPLOAD',
		'NEW_TYPE',
		null,
	)
	const wordsIn = (value) =>
		typeof value === 'object'
			? Object.values(value ?? {}).flatMap(wordsIn)
			: typeof value === 'string'
				? [value.trim()]
				: []
	const store = createStore({})

	fc.assert(
		fc.property(type, fc.jsonValue(), fc.jsonValue({ maxDepth: 2 }), (questionType, answer, fields) => {
			const reply = {
				questions: [{ id: 'q', type: questionType, fields }],
				submissions: [makeSubmission('r', { q: answer })],
			}
			const { rows, questions } = toResponsesPage(reply, 'f')
			const [block] = answerBlocks(rows[0], questions)
			render(
				<Provider store={store}>
					<AnswerBlock block={block} />
				</Provider>,
			)
			const shown = textsOf('answer')[0].join('\n')
			expect(shown + previewOf(rows[0], questions)).not.toContain('[object Object]')
			expect(wordsIn(answer).filter((word) => !shown.includes(word))).toEqual([])
		}),
	)
})
