import { httpRequest } from '@src/lib/chain/esplora/http'
import { chainError } from '@src/lib/chain/failures'
import type { Practice } from '@src/lib/chain/practice'
import { practiceUrl } from '@src/platform/practice-url'

import { getServerSettings } from './server-settings'

async function control(action: string, input = {}) {
  if (getServerSettings().offline) throw chainError('offline')
  const url = `${practiceUrl}/practice/${action}`
  const reply = await httpRequest(url, { body: JSON.stringify(input) })
  if (reply.status !== 200) throw chainError('refused')
  return JSON.parse(reply.text)
}

export const practice: Practice | null = practiceUrl
  ? {
      server: { kind: 'esplora', url: `${practiceUrl}/esplora` },
      faucet: address => control('pay', { address }),
      sampleWallet: () => control('sample'),
    }
  : null
