import { Text } from 'react-native'

export default function IndexRoute() {
  return <Text className="p-4 font-bold">Bitcoin Hardware Wallet</Text>
}
