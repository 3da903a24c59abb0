/** What a user does, for the browser tests, the benchmark and the screenshots. Screens under the top one are hidden. */

/** The visible control with exactly this label. */
export const control = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true })

/** The visible elements with this test id, narrowed to those that contain `text` if it is given. */
export const byId = (page, testId, text) => page.getByTestId(testId).filter({ visible: true, hasText: text })

/** The visible element with exactly this text. */
export const byText = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true })

/** Taps the header's back button. */
export const goBack = (page) => page.getByLabel(/back$/).filter({ visible: true }).click()

/** Fills in Add account and taps Connect. */
export const submitToken = async (page, token, label) => {
	await control(page, 'API token').fill(token)
	if (label) await control(page, 'Label').fill(label)
	await control(page, 'Connect').click()
}

/** Goes from Welcome to the first form row. */
export const connectFirst = async (page, token, label) => {
	await control(page, 'Connect account').click()
	await submitToken(page, token, label)
	await byId(page, 'form-row').first().waitFor()
}

/** Goes from Forms to another account's first form row. */
export const connectAnother = async (page, token, label) => {
	await control(page, 'Accounts').click()
	await control(page, 'Add account').click()
	await submitToken(page, token, label)
	await byId(page, 'form-row').first().waitFor()
}

/** Goes from Forms to a form's responses. */
export const openResponses = async (page, formName) => {
	await byId(page, 'form-row', formName).first().click()
	await control(page, 'View responses').click()
}

/** Picks a workspace, and waits for the sheet to go. */
export const pickWorkspace = async (page, name) => {
	await byId(page, 'workspace-chip').click()
	await byId(page, 'workspace-option', name).first().click()
	await page.getByTestId('workspace-option').first().waitFor({ state: 'detached' })
}

/** Scrolls the list of "forms" or "responses" to an offset, by default to the end of what is loaded. */
export const scrollList = (page, noun, offset = 1e9) =>
	page.getByTestId(`${noun}-list`).evaluate((list, top) => {
		list.scrollTop = top
	}, offset)

/** Swipes an element to the left with a finger. A mouse drag would count as a press. */
export const swipeLeft = async (page, locator) => {
	const { x, y, width, height } = await locator.boundingBox()
	const session = await page.context().newCDPSession(page)
	for (let step = 0; step <= 10; step++) {
		const touchPoints = [{ x: x + width - 40 - step * 16, y: y + height / 2 }]
		await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints })
	}
	await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
