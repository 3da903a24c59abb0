import { StyleSheet, View } from 'react-native'
import { Badge } from 'react-native-paper'

import { accountName } from '../../accounts/names'
import Disc from '../../ui/elements/Disc'

/** An account's initial, with a red dot while it needs a new token. Tally's picture may be on another host. */
const AccountAvatar = ({ account, size }) => (
	<View aria-hidden>
		<Disc name={accountName(account)} size={size} />
		{account.needsNewToken && <Badge testID="red-dot" size={12} style={styles.dot} />}
	</View>
)

const styles = StyleSheet.create({
	dot: { position: 'absolute', top: 0, end: 0 },
})

export default AccountAvatar
