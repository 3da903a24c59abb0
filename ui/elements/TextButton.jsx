import { StyleSheet } from 'react-native'

import { SPACE } from '../../theme/tokens'
import Text from './Text'
import Touchable from './Touchable'

/** A small action that sits beside other content. */
const TextButton = ({ label, color = 'primaryText', ...props }) => (
	<Touchable aria-label={label} style={styles.button} {...props}>
		<Text variant="label" color={color}>
			{label}
		</Text>
	</Touchable>
)

const styles = StyleSheet.create({
	button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.md },
})

export default TextButton
