import { StyleSheet } from 'react-native'

import Button from './elements/Button'
import Page from './Page'
import Placeholder from './Placeholder'

/** A whole screen for a fault that leaves nothing else to show. */
const FailureScreen = ({ text, onRetry }) => (
	<Page contentStyle={styles.content} footer={<Button label="Retry" onPress={onRetry} />}>
		<Placeholder icon="triangle-exclamation" text={text} />
	</Page>
)

const styles = StyleSheet.create({
	content: { justifyContent: 'center' },
})

export default FailureScreen
