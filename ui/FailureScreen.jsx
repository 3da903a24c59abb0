import { StyleSheet, View } from 'react-native'

import { useTheme } from '../theme/ThemeContext'
import Button from './elements/Button'
import Page from './Page'
import Placeholder from './Placeholder'

/** A whole screen for a fault that leaves nothing else to show. */
const FailureScreen = ({ text, onRetry }) => {
	const { colors } = useTheme()
	return (
		<View style={[styles.screen, { backgroundColor: colors.background }]}>
			<Page contentStyle={styles.content} footer={<Button label="Retry" onPress={onRetry} />}>
				<Placeholder icon="triangle-exclamation" text={text} />
			</Page>
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	content: { justifyContent: 'center' },
})

export default FailureScreen
