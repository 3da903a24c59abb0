import { useRef } from 'react'
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native-web'

/** Pull to refresh as a button. Like a real pull, it leaves the list at its top. */
const RefreshControl = ({ refreshing, onRefresh, style, children }) => {
	const frame = useRef(null)
	const pull = () => {
		frame.current.firstElementChild.scrollTop = 0
		requestAnimationFrame(onRefresh)
	}
	return (
		<View ref={frame} style={style}>
			{children}
			<Pressable role="button" aria-label="Refresh" onPress={pull} style={styles.button}>
				{refreshing ? (
					<ActivityIndicator size={16} color="#FFFFFF" />
				) : (
					<Text style={styles.label}>Refresh</Text>
				)}
			</Pressable>
		</View>
	)
}

const styles = StyleSheet.create({
	button: {
		position: 'absolute',
		bottom: 4,
		alignSelf: 'center',
		paddingVertical: 4,
		paddingHorizontal: 12,
		borderRadius: 12,
		backgroundColor: '#575F67',
	},
	label: { color: '#FFFFFF', fontSize: 12, lineHeight: 16 },
})

export default RefreshControl
