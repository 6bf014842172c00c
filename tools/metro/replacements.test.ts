import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { checksum } from '@bitcoinerlab/descriptors'

import { REPLACEMENTS, resolveRequest } from './replacements'

const ROOT = join(__dirname, '../..')

const sources = ['app', 'src'].flatMap(folder =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter(name => /(?<!\.test)\.tsx?$/.test(name))
    .map(name => join(ROOT, folder, name)),
)

const resolve = (from, name) =>
  resolveRequest(
    { originModulePath: join(ROOT, from), resolveRequest: () => 'untouched' },
    name,
    'android',
  )

test('the app uses nothing that its bundles leave out', () => {
  const users = sources.filter(path => {
    const text = readFileSync(path, 'utf8')
    return REPLACEMENTS.some(({ uses }) => uses?.test(text))
  })
  expect(users).toEqual([])
})

test('the bundled checksum is the one that the library exports', () => {
  const { filePath } = resolve(
    'tools/metro/descriptors.js',
    '@bitcoinerlab/descriptors-core/dist/checksum',
  )
  expect(jest.requireActual(filePath).DescriptorChecksum).toBe(checksum)
})

test.each([
  ['bip39/src/_wordlists.js', './wordlists/english.json'],
  ['zod/v4/classic/schemas.js', '../locales/en.js'],
])('%s keeps %s', (from, name) => {
  expect(resolve(`node_modules/${from}`, name)).toBe('untouched')
})
