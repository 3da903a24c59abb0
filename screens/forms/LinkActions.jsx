import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { copyLink, openLink } from '../../links/actions'
import { formLink, linkRule } from '../../links/formLink'
import { selectIsOnline } from '../../store/deviceSlice'
import { SPACE } from '../../theme/tokens'
import CardRow from '../../ui/elements/CardRow'
import Icon from '../../ui/elements/Icon'
import Text from '../../ui/elements/Text'
import Tile from '../../ui/elements/Tile'
import Notice from '../../ui/Notice'

/** A form's link with Copy link and Open in browser. A link that would be dead is not shown at all. */
const LinkActions = ({ form }) => {
	const dispatch = useDispatch()
	const { canCopy, canOpen, note } = linkRule(form, useSelector(selectIsOnline))
	const link = formLink(form.id)

	return (
		<View style={styles.actions}>
			{canCopy && (
				<CardRow style={styles.link}>
					<Icon name="link" size={14} color="mutedText" />
					<Text selectable style={styles.address}>
						{link}
					</Text>
				</CardRow>
			)}
			<View style={styles.tiles}>
				<Tile
					icon="copy"
					label="Copy link"
					disabled={!canCopy}
					reason={note}
					onPress={() => dispatch(copyLink(link))}
				/>
				<Tile
					icon="arrow-up-right-from-square"
					label="Open in browser"
					disabled={!canOpen}
					reason={note}
					onPress={() => dispatch(openLink(link))}
				/>
			</View>
			{note !== '' && <Notice tone="warning" icon="circle-info" text={note} textTestID="link-note" />}
		</View>
	)
}

const styles = StyleSheet.create({
	actions: { gap: SPACE.sm },
	link: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, padding: SPACE.md },
	address: { flex: 1 },
	tiles: { flexDirection: 'row', gap: SPACE.sm },
})

export default LinkActions
