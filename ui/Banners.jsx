import { useNavigation } from '@react-navigation/native'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Failure, FAILURE_TEXT } from '../api/failures'
import { announce } from '../helpers/announce'
import { formatRecentTime } from '../helpers/format'
import { ROUTES } from '../routes'
import { selectActiveAccount } from '../store/accountsSlice'
import { selectIsOnline } from '../store/deviceSlice'
import { SPACE } from '../theme/tokens'
import Icon from './elements/Icon'
import TextButton from './elements/TextButton'
import Touchable from './elements/Touchable'
import Notice from './Notice'

const UPDATE_TOKEN = 'Token rejected — update it'

const describeProblem = ({ failure, fetchedAt, isOnline, needsNewToken }) => {
	// A rejected token has a banner of its own, and is old news once a later request has succeeded.
	const isCovered = failure === Failure.REJECTED && (needsNewToken || fetchedAt)
	if (failure && failure !== Failure.OFFLINE && !isCovered) {
		return { tone: 'danger', icon: 'triangle-exclamation', text: FAILURE_TEXT[failure] }
	}
	if (isOnline && failure !== Failure.OFFLINE) return null
	const text = fetchedAt
		? `Offline — showing data from ${formatRecentTime(fetchedAt)}`
		: FAILURE_TEXT[Failure.OFFLINE]
	return { tone: 'warning', icon: 'plug-circle-xmark', text }
}

/**
 * What stands between a screen and fresh data: a rejected token, no connection or a failed request.
 * `fetchedAt` is when the data on the screen was fetched, if there is any.
 */
const Banners = ({ failure, fetchedAt, onRetry }) => {
	const navigation = useNavigation()
	const isOnline = useSelector(selectIsOnline)
	const needsNewToken = useSelector((state) => selectActiveAccount(state)?.needsNewToken)
	const problem = describeProblem({ failure, fetchedAt, isOnline, needsNewToken })

	const spoken = problem?.text ?? (needsNewToken && UPDATE_TOKEN)
	useEffect(() => {
		if (spoken && navigation.isFocused()) announce(spoken)
	}, [spoken, navigation])

	if (!spoken) return null
	return (
		<View style={styles.banners}>
			{needsNewToken && (
				<Touchable
					testID="banner"
					onPress={() => navigation.navigate(ROUTES.ADD_ACCOUNT, { isUpdate: true })}
				>
					<Notice
						tone="danger"
						icon="key"
						text={UPDATE_TOKEN}
						action={<Icon name="chevron-right" size={14} color="dangerText" style={styles.chevron} />}
					/>
				</Touchable>
			)}
			{problem && (
				<Notice
					testID="banner"
					{...problem}
					action={failure && <TextButton label="Retry" color={`${problem.tone}Text`} onPress={onRetry} />}
				/>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	banners: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
	chevron: { marginHorizontal: SPACE.md },
})

export default Banners
