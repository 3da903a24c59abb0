import { render, screen } from '@testing-library/react-native'

import { tap } from '../testing/app'
import Text from './elements/Text'
import ErrorBoundary from './ErrorBoundary'

test('a screen that fails to draw is replaced by Retry, which draws it again', async () => {
	// React logs what a boundary catches.
	console.error = () => {}
	let isBroken = true
	const Fragile = () => {
		if (isBroken) throw new Error('Broken')
		return <Text>Mended</Text>
	}
	render(
		<ErrorBoundary>
			<Fragile />
		</ErrorBoundary>,
	)
	expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen()

	isBroken = false
	await tap('Retry')
	expect(screen.getByText('Mended')).toBeOnTheScreen()
})
