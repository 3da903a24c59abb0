import { AccessibilityInfo } from 'react-native'

/** Has the screen reader say something that appeared away from its focus. */
export const announce = (text) => AccessibilityInfo.announceForAccessibility(text)
