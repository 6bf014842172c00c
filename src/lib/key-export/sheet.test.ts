import { testAccount } from '../../../tools/testing/test-wallet'
import { firstAddresses } from './details'
import { sheetHtml } from './sheet'

const account = testAccount('p2wpkh', 'mainnet')
const source = {
  name: 'Savings',
  account,
  reach: { since: 0, lastIndex: 19, gapLimit: 20 },
}
const tagsOf = html => html.match(/<[^>]*>/g)

test('a name adds no markup, and the page loads nothing', async () => {
  const name = `</h1><img src=x>&amp;"'$&`
  const html = await sheetHtml({ ...source, name }, [])
  expect(tagsOf(html)).toEqual(tagsOf(await sheetHtml(source, [])))
  const written = /<bdi>(.*)<\/bdi>/.exec(html)[1]
  expect(
    written.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code)),
  ).toBe(name)
  expect(tagsOf(html).join()).not.toMatch(/src=|href=|<script/)
})

test('it prints the details, and a gap limit where one is needed', async () => {
  const addresses = firstAddresses(account)
  const reach = { ...source.reach, gapLimit: 45 }
  const html = await sheetHtml({ ...source, reach }, addresses)
  for (const text of [
    '73c5da0a',
    'm/84h/0h/0h',
    'Native SegWit',
    'Mainnet',
    'gap limit to 45',
    ...addresses,
  ]) {
    expect(html).toContain(text)
  }
})

test('it leaves out an unknown origin and withheld addresses', async () => {
  const bare = { ...account, origin: null }
  const html = await sheetHtml({ ...source, account: bare }, [])
  expect(html).toContain(`wpkh(${account.xpub}/`)
  expect(html).not.toMatch(/Fingerprint|Path|addresses|bc1q/)
})
