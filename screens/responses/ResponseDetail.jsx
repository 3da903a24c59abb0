import { useMemo } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { formatDateTime } from '../../helpers/format'
import { SPACE } from '../../theme/tokens'
import Banners from '../../ui/Banners'
import { placeIn } from '../../ui/elements/CardRow'
import FactList from '../../ui/FactList'
import AnswerBlock from './AnswerBlock'
import { answerBlocks } from './answerLayout'
import ResponseBadge from './ResponseBadge'

/** One response, question by question. Its rows are not recycled, since one may be downloading a file. */
const ResponseDetail = ({ route }) => {
	const { response, questions, fetchedAt } = route.params
	const { bottom } = useSafeAreaInsets()
	const blocks = useMemo(() => answerBlocks(response, questions), [response, questions])

	const facts = [
		{ label: 'Submitted', value: formatDateTime(response.submittedAt) },
		{ label: 'Status', value: <ResponseBadge response={response} /> },
		{ label: 'Response ID', value: response.id },
	]

	return (
		<View style={styles.screen}>
			<Banners fetchedAt={fetchedAt} />
			<FlatList
				data={blocks}
				keyExtractor={({ id }) => id}
				renderItem={({ item, index }) => <AnswerBlock block={item} {...placeIn(blocks, index)} />}
				ListHeaderComponent={<FactList facts={facts} />}
				ListHeaderComponentStyle={styles.facts}
				// On Android, clipped rows lose text selection.
				removeClippedSubviews={false}
				contentContainerStyle={{ paddingHorizontal: SPACE.md, paddingBottom: bottom + SPACE.md }}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	facts: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
})

export default ResponseDetail
