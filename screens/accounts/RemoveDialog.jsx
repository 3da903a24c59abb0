import { ScrollView, StyleSheet, View } from 'react-native'
import { Dialog, Portal } from 'react-native-paper'

import { accountName } from '../../accounts/names'
import { RADIUS, SPACE } from '../../theme/tokens'
import Text from '../../ui/elements/Text'
import TextButton from '../../ui/elements/TextButton'

/** Asks before an account is removed. Tally shows a key only once, so the token cannot be had back. */
const RemoveDialog = ({ account, onConfirm, onCancel }) => (
	<Portal>
		<Dialog visible onDismiss={onCancel} style={styles.dialog}>
			<ScrollView contentContainerStyle={styles.words}>
				<Text role="heading" variant="heading">
					Remove {accountName(account)}?
				</Text>
				<Text color="mutedText">
					Its token and saved data will be deleted from this phone. Nothing changes in Tally.
				</Text>
			</ScrollView>
			<View style={styles.actions}>
				<TextButton label="Cancel" onPress={onCancel} />
				<TextButton label="Remove" color="dangerText" testID="confirm-remove" onPress={onConfirm} />
			</View>
		</Dialog>
	</Portal>
)

const styles = StyleSheet.create({
	dialog: { maxHeight: '80%', borderRadius: RADIUS.card },
	words: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
	actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', padding: SPACE.sm },
})

export default RemoveDialog
