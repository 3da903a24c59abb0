/** Our tokens in the shapes that Paper and React Navigation read, so neither shows its own colours. */
import { configureFonts } from 'react-native-paper'

import { FONTS, PALETTES } from './tokens'

const regular = { fontFamily: FONTS.regular, fontWeight: '400' }
const medium = { fontFamily: FONTS.medium, fontWeight: '500' }
const semibold = { fontFamily: FONTS.semibold, fontWeight: '600' }

const paperFonts = configureFonts({ config: { ...medium, letterSpacing: 0 } })

/** Paper's theme for "light" or "dark". */
export const paperTheme = (scheme) => {
	const colors = PALETTES[scheme]
	const inverse = PALETTES[scheme === 'dark' ? 'light' : 'dark']
	const raised = scheme === 'dark' ? colors.surface : colors.background
	return {
		dark: scheme === 'dark',
		fonts: paperFonts,
		colors: {
			primary: colors.primaryText,
			onPrimary: colors.onPrimary,
			secondaryContainer: colors.primary,
			onSecondaryContainer: colors.onPrimary,
			background: colors.background,
			surface: colors.surface,
			onSurface: colors.text,
			onSurfaceVariant: colors.mutedText,
			surfaceDisabled: colors.mutedTint,
			onSurfaceDisabled: colors.mutedText,
			outline: colors.divider,
			error: colors.danger,
			onError: colors.onPrimary,
			inverseSurface: inverse.surface,
			inverseOnSurface: inverse.text,
			inversePrimary: inverse.primaryText,
			backdrop: colors.backdrop,
			shadow: '#000000',
			elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, raised])),
		},
	}
}

/** React Navigation's theme for "light" or "dark". */
export const navigationTheme = (scheme) => {
	const { text, background, divider, danger } = PALETTES[scheme]
	return {
		dark: scheme === 'dark',
		fonts: { regular, medium, bold: semibold, heavy: semibold },
		colors: { primary: text, background, card: background, text, border: divider, notification: danger },
	}
}
