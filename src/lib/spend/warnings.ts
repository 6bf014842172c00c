import type { WalletTx } from '../wallet/view'
import { type Funds, isRevocable } from './funds'
import { amountOf, paymentsOf, type Spend } from './spend'
import { withDescendants } from './unconfirmed'

/** SegWit versions to which no rule gives an owner yet: all but 0, and 1 with 32 bytes. */
const FUTURE_PROGRAM = /^(5[2-9a-f]|60|51(?!20))/

const said = (warnings: (string | false)[]) =>
  warnings.filter(warning => warning !== false)

/** What to know about an address before paying it. */
export function recipientWarnings(
  { view }: Funds,
  script: string,
  isOwn: boolean,
): string[] {
  const isBeingPaid = view.history.some(
    ({ status, direction, outputs }) =>
      status.state === 'pending' &&
      direction === 'out' &&
      outputs.some(output => output.script === script),
  )
  return said([
    isOwn &&
      'This is this wallet’s own address. You would pay a fee to send to yourself.',
    !isOwn &&
      isBeingPaid &&
      'A payment to this address is already waiting to confirm. This would be a second one. To hurry the first, open it and choose Speed up.',
    FUTURE_PROGRAM.test(script) &&
      'This is a kind of address that Bitcoin does not protect yet. Anyone could take what is sent to it.',
  ])
}

export function spendWarnings({ view, held }: Funds, spend: Spend): string[] {
  const outpoints = new Set(spend.inputs.map(input => input.outpoint))
  const payments = paymentsOf(spend)

  return said([
    spend.feeSats * 10 > amountOf(spend) &&
      'The fee is more than 10% of the amount.',
    spend.inputs.some(({ outpoint }) => held.get(outpoint) === 'frozen') &&
      'This spends a coin that you froze.',
    payments.length > 0 &&
      view.coins.some(c => isRevocable(view, c) && outpoints.has(c.outpoint)) &&
      'This spends a coin that has not confirmed. If its sender takes it back, this payment fails too.',
  ])
}

/** What else changes when `spend` takes the place of `tx`. */
export function replacementWarnings(
  { view }: Funds,
  spend: Spend,
  tx: WalletTx,
): string[] {
  const later = withDescendants(view, tx.txid).length - 1
  const [payment] = paymentsOf(spend)
  return said([
    later > 0 &&
      `This also cancels ${later === 1 ? 'a later payment that spends' : `${later} later payments that spend`} its change. You would have to send ${later === 1 ? 'it' : 'them'} again.`,
    payment !== undefined &&
      tx.outputs.length === 1 &&
      payment.sats < tx.outputs[0]!.sats &&
      'The wallet has nothing else to pay the higher fee with, so the recipient gets that much less.',
  ])
}
