import { StyleSheet, View } from 'react-native'

import { SPACE } from '../theme/tokens'
import CardRow, { placeIn } from './elements/CardRow'
import Text from './elements/Text'

/** A card of `facts`, each `{ label, value, testID? }`. A value is text, or an element such as a badge. */
const FactList = ({ facts }) => (
	<View>
		{facts.map(({ label, value, testID }, index) => (
			<CardRow key={label} accessible {...placeIn(facts, index)} style={styles.fact}>
				<Text variant="small" color="mutedText">
					{label}
				</Text>
				{typeof value === 'string' ? (
					<Text selectable variant="label" testID={testID} style={styles.value}>
						{value}
					</Text>
				) : (
					value
				)}
			</CardRow>
		))}
	</View>
)

const styles = StyleSheet.create({
	fact: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: SPACE.md,
		rowGap: SPACE.xs,
		padding: SPACE.md,
	},
	value: { flexShrink: 1 },
})

export default FactList
