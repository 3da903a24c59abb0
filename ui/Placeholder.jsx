import { StyleSheet, View } from 'react-native'

import { SPACE } from '../theme/tokens'
import Disc from './elements/Disc'
import Text from './elements/Text'

/** What a screen shows in place of its content: why there is none, and as children what to do next. */
const Placeholder = ({ icon, text, children }) => (
	<View style={styles.placeholder}>
		<Disc icon={icon} size={72} />
		<Text color="mutedText" style={styles.text}>
			{text}
		</Text>
		{children}
	</View>
)

const styles = StyleSheet.create({
	placeholder: {
		alignItems: 'center',
		gap: SPACE.md,
		paddingVertical: SPACE.xxl,
		paddingHorizontal: SPACE.lg,
	},
	text: { textAlign: 'center' },
})

export default Placeholder
