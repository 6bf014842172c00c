const { PALETTES } = require('./src/components/kit/colors')

module.exports = {
  darkMode: 'class',
  content: ['./app/**/*.{ts,tsx}', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    // KitProvider sets the variables, so one class serves light and dark.
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...Object.fromEntries(
        Object.keys(PALETTES.light).map(name => [name, `var(--${name})`]),
      ),
    },
    fontFamily: {
      inter: 'Inter_400Regular',
      'inter-medium': 'Inter_500Medium',
      'inter-bold': 'Inter_700Bold',
    },
    extend: { maxWidth: { column: '480px' } },
  },
}
