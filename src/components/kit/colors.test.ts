import { MARK_COLORS, PALETTES } from './colors'

// WCAG 2's relative luminance and contrast ratio.
function luminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(digits => {
    const level = parseInt(digits, 16) / 255
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(text, ground) {
  const [dark, light] = [luminance(text), luminance(ground)].sort(
    (a, b) => a - b,
  )
  return (light + 0.05) / (dark + 0.05)
}

const TONES = ['accent', 'success', 'warning', 'danger', 'info']

test.each(Object.entries(PALETTES))(
  '%s text reaches 4.5:1 on its grounds',
  (_, colors) => {
    const plain = ['page', 'sheet', 'raised']
    const pairs = [
      ...['ink', 'muted'].flatMap(text =>
        [...plain, ...TONES.map(tone => `${tone}-tint`)].map(ground => [
          colors[text],
          colors[ground],
        ]),
      ),
      ...TONES.flatMap(tone =>
        [...plain, `${tone}-tint`].map(ground => [
          colors[tone],
          colors[ground],
        ]),
      ),
      ...[
        colors.fill,
        colors['fill-pressed'],
        colors['danger-fill'],
        colors.strip,
        ...MARK_COLORS,
      ].map(ground => ['#FFFFFF', ground]),
    ]
    expect(
      pairs.filter(([text, ground]) => contrast(text, ground) < 4.5),
    ).toEqual([])
  },
)
