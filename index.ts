import './src/platform/polyfills'
import './src/platform/connectivity'
import 'expo-router/entry'
