import NetInfo from '@react-native-community/netinfo'

// Left alone, netinfo polls a Google host. So only `isConnected` is used.
NetInfo.configure({ reachabilityShouldRun: () => false })

/** Reports whether the device has a network, at first and on each change. Not knowing counts as having one. */
export const watchConnectivity = (
  listener: (isConnected: boolean) => void,
): (() => void) =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false))
