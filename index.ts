import './src/platform/polyfills'
import 'expo-router/entry'
