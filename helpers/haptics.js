import { trigger } from 'react-native-haptic-feedback'

/** A light tap, where the phone's own settings allow one. */
export const tapLightly = () => trigger('impactLight')
