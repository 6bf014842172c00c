import { useState } from 'react'
import { View } from 'react-native'

import { Button } from '@src/components/kit/button'
import { CheckRow } from '@src/components/kit/check-row'
import { Notice } from '@src/components/kit/notice'
import { Page } from '@src/components/kit/page'
import { ServerNotice } from '@src/components/server-notice'
import type { FoundWallet, KeylessReason } from '@src/lib/backup/findings'
import { NETWORKS } from '@src/lib/bitcoin/network'

import { archiveTime } from './backup-wording'

interface Offer {
  found: FoundWallet
  isHere: boolean
  keyless: KeylessReason | null
}

interface PickWalletsScreenProps {
  offers: Offer[]
  unreadable: number
  busy: boolean
  error: string | null
  onRestore: (picked: FoundWallet[]) => void
  onBack: () => void
}

const KEYLESS: Record<KeylessReason, string> = {
  'not-archived':
    'Cannot sign: its keys were missing at that time. An earlier archive may have them.',
  'no-secure-store':
    'Comes back as watch-only: a browser holds no mainnet keys.',
}

function describe({ found: { wallet, archivedAt }, isHere, keyless }: Offer) {
  const kind = wallet.kind === 'hot' ? 'Hot' : 'Watch-only'
  return [
    `${kind} · ${NETWORKS[wallet.account.network].label} · ${archiveTime(archivedAt)}`,
    isHere && 'Already here: only what is missing is added.',
    keyless && KEYLESS[keyless],
  ]
    .filter(Boolean)
    .join('\n')
}

export function PickWalletsScreen(props: PickWalletsScreenProps) {
  const { offers, unreadable, busy } = props
  const [picked, setPicked] = useState(() => offers.map(({ found }) => found))
  const toggle = (toggled: FoundWallet) =>
    setPicked(
      offers
        .map(({ found }) => found)
        .filter(found => picked.includes(found) !== (found === toggled)),
    )
  const networks = new Set(picked.map(({ wallet }) => wallet.account.network))
  return (
    <Page
      title="Wallets found"
      progress={{ step: 2, of: 3 }}
      intro="Choose the wallets to restore. Nothing on this device is overwritten."
      onBack={props.onBack}
      footer={
        <>
          <Notice tone="danger">{props.error}</Notice>
          <Button
            label={`Restore ${picked.length} ${picked.length === 1 ? 'wallet' : 'wallets'}`}
            busy={busy}
            disabled={picked.length === 0}
            onPress={() => props.onRestore(picked)}
          />
        </>
      }
    >
      <Notice tone="warning">
        {unreadable > 0 &&
          `${unreadable} of the archives could not be read, so your latest changes may be missing.`}
      </Notice>
      <View>
        {offers.map((offer, at) => (
          <CheckRow
            key={at}
            label={offer.found.wallet.name}
            detail={describe(offer)}
            checked={picked.includes(offer.found)}
            disabled={busy}
            last={at === offers.length - 1}
            onPress={() => toggle(offer.found)}
          />
        ))}
      </View>
      {[...networks].map(network => (
        <ServerNotice key={network} network={network} />
      ))}
    </Page>
  )
}
