import { useState } from 'react'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { removeAccount, switchAccount } from '../../accounts/manage'
import { ROUTES } from '../../routes'
import { selectAccounts, selectActiveAccount } from '../../store/accountsSlice'
import Button from '../../ui/elements/Button'
import { placeIn } from '../../ui/elements/CardRow'
import Text from '../../ui/elements/Text'
import Page from '../../ui/Page'
import AccountRow from './AccountRow'
import RemoveDialog from './RemoveDialog'

/** The saved accounts. Opening another one replaces the whole stack, which starts at its Forms. */
const Accounts = ({ navigation }) => {
	const dispatch = useDispatch()
	const accounts = useSelector(selectAccounts)
	const active = useSelector(selectActiveAccount)
	const [removing, setRemoving] = useState(null)

	const remove = () => {
		dispatch(removeAccount(removing.id))
		setRemoving(null)
	}

	return (
		<Page
			footer={
				<Button label="Add account" icon="plus" onPress={() => navigation.navigate(ROUTES.ADD_ACCOUNT)} />
			}
		>
			<View>
				{accounts.map((account, index) => (
					<AccountRow
						key={account.id}
						account={account}
						isActive={account === active}
						place={placeIn(accounts, index)}
						onPress={() =>
							account === active ? navigation.popTo(ROUTES.FORMS) : dispatch(switchAccount(account.id))
						}
						onRemove={() => setRemoving(account)}
					/>
				))}
			</View>
			<Text variant="small" color="mutedText">
				Swipe an account left, or hold it, to remove it from this phone.
			</Text>
			{removing && <RemoveDialog account={removing} onConfirm={remove} onCancel={() => setRemoving(null)} />}
		</Page>
	)
}

export default Accounts
