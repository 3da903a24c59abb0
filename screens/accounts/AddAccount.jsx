import { useHeaderHeight } from '@react-navigation/elements'
import { KeyboardAvoidingView, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { TOKEN_PAGE_URL } from '../../config'
import { openLink } from '../../links/actions'
import { selectActiveAccount } from '../../store/accountsSlice'
import { SPACE } from '../../theme/tokens'
import Button from '../../ui/elements/Button'
import Field from '../../ui/elements/Field'
import Icon from '../../ui/elements/Icon'
import IconButton from '../../ui/elements/IconButton'
import Text from '../../ui/elements/Text'
import TextButton from '../../ui/elements/TextButton'
import Touchable from '../../ui/elements/Touchable'
import Notice from '../../ui/Notice'
import Page from '../../ui/Page'
import { useConnectForm, WAITING_TEXT } from './useConnectForm'

const NO_AUTOFILL = { autoComplete: 'off', importantForAutofill: 'no', textContentType: 'none' }
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false, smartInsertDelete: false }

/** Takes a token and an optional label. The error and Connect stay together, above the keyboard. */
const AddAccount = ({ route }) => {
	const dispatch = useDispatch()
	const account = useSelector(selectActiveAccount)
	const form = useConnectForm(route.params?.isUpdate ? account : undefined)
	const { secret, problem } = form
	const submitsOnReturn = { returnKeyType: 'go', submitBehavior: 'submit', onSubmitEditing: form.submit }

	const footer = (
		<>
			{problem && (
				<Notice
					tone="danger"
					icon="circle-exclamation"
					text={problem.text}
					textTestID="connect-error"
					detail={problem.hint}
				/>
			)}
			{form.isWaiting && <Notice tone="warning" icon="hourglass-half" text={WAITING_TEXT} />}
			<Button label="Connect" isBusy={form.isConnecting} onPress={form.submit} />
		</>
	)

	return (
		<KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={useHeaderHeight()} style={styles.screen}>
			<Page footer={footer}>
				{/* It comes first because iOS offers saved passwords in any field above a secret one. */}
				<Field
					label="API token"
					icon="key"
					placeholder="tly-…"
					value={secret.text}
					onChangeText={form.changeToken}
					isInvalid={problem?.field === 'token'}
					secureTextEntry={!secret.isRevealed}
					// Revealed, it would offer Copy, and an ordinary Android keyboard would learn the token.
					contextMenuHidden={secret.isRevealed}
					keyboardType={secret.isRevealed ? 'visible-password' : 'default'}
					{...NO_AUTOFILL}
					{...VERBATIM}
					{...submitsOnReturn}
				>
					<IconButton
						icon={secret.isRevealed ? 'eye-slash' : 'eye'}
						label={secret.isRevealed ? 'Hide token' : 'Show token'}
						color="mutedText"
						onPress={secret.toggleRevealed}
					/>
					<TextButton label="Paste" onPress={form.paste} />
				</Field>

				<Field
					label="Label"
					icon="tag"
					placeholder="Optional name"
					value={form.labelText}
					onChangeText={form.changeLabel}
					isInvalid={problem?.field === 'label'}
					{...NO_AUTOFILL}
					{...submitsOnReturn}
				/>

				<Touchable role="link" onPress={() => dispatch(openLink(TOKEN_PAGE_URL))} style={styles.help}>
					<Text variant="small" color="mutedText" style={styles.helpText}>
						Tally calls the token an API key. Create one on the web dashboard, under{' '}
						<Text variant="label" color="primaryText">
							{'Settings > API keys'}
						</Text>
						.
					</Text>
					<Icon name="arrow-up-right-from-square" size={14} color="primaryText" />
				</Touchable>
			</Page>
		</KeyboardAvoidingView>
	)
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
	help: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingEnd: SPACE.md },
	helpText: { flex: 1 },
})

export default AddAccount
