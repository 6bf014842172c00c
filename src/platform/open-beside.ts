import { Linking } from 'react-native'

/** Shows a page of the practice chain outside the app. */
export const openBeside = (url: string): void => void Linking.openURL(url)
