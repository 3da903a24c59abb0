import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { ROUTES } from '../../routes'
import { selectActiveAccount } from '../../store/accountsSlice'
import IconButton from '../../ui/elements/IconButton'
import Touchable from '../../ui/elements/Touchable'
import AccountAvatar from '../accounts/AccountAvatar'

/** The open account's avatar, which leads to Accounts. */
export const AccountsButton = () => {
	const navigation = useNavigation()
	const account = useSelector(selectActiveAccount)
	return (
		<Touchable
			aria-label="Accounts"
			onPress={() => navigation.navigate(ROUTES.ACCOUNTS)}
			style={styles.avatar}
		>
			<AccountAvatar account={account} size={36} />
		</Touchable>
	)
}

/** The gear that leads to Settings. */
export const SettingsButton = () => {
	const navigation = useNavigation()
	return <IconButton icon="gear" label="Settings" onPress={() => navigation.navigate(ROUTES.SETTINGS)} />
}

const styles = StyleSheet.create({
	avatar: { alignItems: 'center', justifyContent: 'center' },
})
