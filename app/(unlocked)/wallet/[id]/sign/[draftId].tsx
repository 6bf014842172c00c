import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { Scanner } from '@src/components/scanner'
import { SpendDone } from '@src/components/spend-done'
import { TapSheet } from '@src/components/tap-sheet'
import { useBackGuard } from '@src/hooks/use-back-guard'
import { useBrightScreen } from '@src/hooks/use-bright-screen'
import { useDraft, useDrafts } from '@src/hooks/use-drafts'
import { useExportedPsbt } from '@src/hooks/use-exported-psbt'
import { useGoBack } from '@src/hooks/use-go-back'
import { useNfcAvailable } from '@src/hooks/use-nfc'
import { useOnline } from '@src/hooks/use-online'
import { useScanDispatch } from '@src/hooks/use-scan-dispatch'
import { useRouteWallet } from '@src/hooks/use-wallets'
import type { Classified } from '@src/lib/formats/classified'
import { draftFileName, exportOptionsFor } from '@src/lib/signers/hand-over'
import {
  SIGNERS,
  type Transport,
  usableTransports,
} from '@src/lib/signers/signer-table'
import { BroadcastScreen } from '@src/screens/sign/broadcast-screen'
import { CardSignScreen } from '@src/screens/sign/card-sign-screen'
import type { DraftProps } from '@src/screens/sign/draft-page'
import { MissingDraftScreen } from '@src/screens/sign/missing-draft-screen'
import type { QrChoice } from '@src/screens/sign/qr-panel'
import { SignHubScreen } from '@src/screens/sign/sign-hub-screen'
import type { SignerProps } from '@src/screens/sign/signer-rows'
import { broadcastDraft } from '@src/state/broadcast'
import { acceptReply, discardDraft } from '@src/state/drafts'
import { readSignerTag, writePsbtToTag } from '@src/state/nfc'
import { signWithCard } from '@src/state/tapsigner'
import { updateWallet } from '@src/state/wallets'

export default function SignRoute() {
  const wallet = useRouteWallet()
  const { id, account } = wallet
  const { draftId } = useLocalSearchParams<{ draftId: string }>()
  const draft = useDraft(id, draftId)
  const listed = useDrafts(id).find(entry => entry.draft.id === draftId)
  const isOnline = useOnline()
  const hasNfc = useNfcAvailable()
  const goBack = useGoBack(`/wallet/${id}`)
  const toWallet = () => router.dismissTo(`/wallet/${id}`)

  if (!draft || draft.state === 'discarded') {
    return <MissingDraftScreen onDone={toWallet} />
  }
  if (draft.state === 'broadcast') {
    return (
      <SpendDone
        draft={draft}
        network={account.network}
        onDone={toWallet}
        onViewTransaction={() =>
          router.replace(`/wallet/${id}/tx/${draft.txid}`)
        }
      />
    )
  }

  const page: DraftProps = {
    draft,
    network: account.network,
    isOutdated: listed?.isOutdated ?? false,
    onBack: goBack,
    onDiscard: () => discardDraft(id, draftId).then(toWallet),
  }
  if ('signed' in draft) {
    return (
      <BroadcastScreen
        {...page}
        draft={draft}
        isOnline={isOnline}
        fileName={draftFileName(wallet.name, draftId, 'txn')}
        onBroadcast={() => broadcastDraft(id, draftId)}
      />
    )
  }

  const signer: SignerProps = {
    account,
    signerId: (wallet.kind === 'watch_only' && wallet.signer) || 'other',
    onChangeSigner: signerId => updateWallet(id, { signer: signerId }),
    onChangeOrigin: origin => updateWallet(id, { origin }),
  }
  return (
    <>
      {SIGNERS[signer.signerId].kind === 'card' ? (
        <CardSignScreen
          {...page}
          {...signer}
          hasNfc={hasNfc}
          onSign={cvc => signWithCard(id, draftId, account.origin!, cvc)}
        />
      ) : (
        <SignHub key={signer.signerId} {...page} {...signer} hasNfc={hasNfc} />
      )}
      <TapSheet />
    </>
  )
}

function SignHub({
  hasNfc,
  ...props
}: DraftProps & SignerProps & { hasNfc: boolean }) {
  const { id, name, account } = useRouteWallet()
  const draftId = props.draft.id
  const signer = SIGNERS[props.signerId]
  const transports = usableTransports(signer.signing, hasNfc)
  const [chosen, setChosen] = useState<Transport>()
  const transport = transports.find(way => way === chosen) ?? transports[0]!
  const [qrChoice, setQrChoice] = useState<QrChoice>({})
  const [isScanning, setScanning] = useState(false)
  const psbt = useExportedPsbt(
    id,
    draftId,
    account.origin,
    exportOptionsFor(signer, transport),
  )
  const whole = useExportedPsbt(id, draftId, account.origin, {
    transport: 'file',
  })
  const dispatch = useScanDispatch(id)
  useBrightScreen(transport === 'qr' && !isScanning)
  useBackGuard(isScanning, () => setScanning(false))

  // Only this draft is tried, so another draft's reply is always a mismatch here.
  const onReply = (reply: Classified) =>
    reply.kind === 'psbt' || reply.kind === 'transaction'
      ? acceptReply(id, draftId, reply.bytes)
      : dispatch(reply)

  if (isScanning) {
    return (
      <Scanner
        title="Scan the reply"
        hint="Point the camera at the code that the signer shows."
        onResult={onReply}
        onClose={() => setScanning(false)}
      />
    )
  }
  return (
    <SignHubScreen
      {...props}
      {...{ transports, transport, psbt, qrChoice, onReply }}
      onChooseQr={setQrChoice}
      wholePsbt={whole.bytes}
      fileName={draftFileName(name, draftId, 'psbt')}
      onChangeTransport={setChosen}
      onWriteTag={writePsbtToTag}
      onReadTag={readSignerTag}
      onScan={() => setScanning(true)}
    />
  )
}
