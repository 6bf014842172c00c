// The library's own JavaScript runs, over a stand-in for its native module.
const { NativeModules } = require('react-native')

const { nativeNfc } = require('../tools/testing/nfc-field')

NativeModules.NfcManager = nativeNfc

module.exports = jest.requireActual('react-native-nfc-manager')
