import { createDecipheriv } from 'node:crypto'

import { hex } from '@scure/base'
import { decode, encode } from 'cborg'

import { describeVectors } from '../../../../tools/testing/shared-data'
import { deriveAddress } from '../../bitcoin/derive'
import { descriptorOf } from '../../bitcoin/descriptor'
import { Card } from './card'
import { authenticate, FACTORY_KEY } from './card-crypto'
import { cardPath, readAccount } from './pairing'

describeVectors('devices/tapsigner.json', vectors => {
  const { exchanges, account } = vectors

  /**
   * Answers with the recorded replies, and only to the recorded requests. Our
   * client asks for the status at other moments than the maker's, so that is
   * answered from the last recorded one, with the nonce now in force.
   */
  function replay(script, rootKey = vectors.emulatorRootPubkey) {
    const left = script.filter(({ cmd }) => cmd !== 'status')
    const randoms = left
      .flatMap(({ request, auth }) => [
        request.nonce ?? request.chain_code,
        auth?.ephemeralPrivateKey,
      ])
      .filter(Boolean)
    let done = script[0]
    let nonce = done.response.card_nonce
    const status = () => {
      const upTo = exchanges.slice(0, exchanges.indexOf(done) + 2)
      const last = upTo.findLast(({ cmd }) => cmd === 'status')
      const body = decode(hex.decode(last.responseCbor))
      return encode({ ...body, card_nonce: hex.decode(nonce) })
    }
    const answer = request => {
      if (request.cmd === 'status') return status()
      done = left.shift()
      expect(request).toEqual(decode(hex.decode(done.requestCbor)))
      nonce = done.response.card_nonce ?? nonce
      return hex.decode(done.responseCbor)
    }
    const transceive = async apdu => {
      const request =
        apdu[1] === 0xa4 ? { cmd: 'status' } : decode(apdu.subarray(5))
      return Uint8Array.of(...answer(request), 0x90, 0x00)
    }
    const randomBytes = () => hex.decode(randoms.shift())
    return { link: { transceive, randomBytes, rootKey }, left }
  }

  test('each recorded session key and xcvc comes out the same', () => {
    const publicKey = hex.decode(exchanges[0].response.pubkey)
    for (const { cmd, auth, request } of exchanges.filter(one => one.auth)) {
      const proof = authenticate(
        cmd,
        auth.cvc,
        { publicKey, nonce: hex.decode(auth.cardNonce) },
        hex.decode(auth.ephemeralPrivateKey),
      )
      expect(Object.values(proof).map(hex.encode)).toEqual([
        auth.sessionKey,
        request.epubkey,
        request.xcvc,
      ])
    }
  })

  test('the emulator is refused under the factory key', async () => {
    await expect(
      Card.open(replay(exchanges, FACTORY_KEY).link),
    ).rejects.toMatchObject({ code: 'counterfeit' })
  })

  test('the whole session replays, from a blank card to the last signature', async () => {
    const { link, left } = replay(exchanges)
    const card = await Card.open(link)
    expect(card.status.path).toBeUndefined()

    const chainCode = await card.createKey('123456')
    await expect(card.changeCvc('123456', '654321')).rejects.toMatchObject({
      code: 'backup-first',
    })
    await expect(card.xpub('000000', 'account')).rejects.toMatchObject({
      code: 'wrong-cvc',
    })
    const backup = await card.backup('123456')
    const key = hex.decode(vectors.backup.aesKey)
    const cipher = createDecipheriv('aes-128-ctr', key, Buffer.alloc(16))
    expect(cipher.update(backup).toString()).toBe(vectors.backup.plaintext)
    await card.changeCvc('123456', '654321')

    // The maker's client moved to account 1 where ours would stay on account 0.
    const selectPath = card.selectPath.bind(card)
    card.selectPath = cvc => selectPath(cvc, cardPath(account.path))
    const read = await readAccount(card, '654321', 'mainnet', chainCode)
    const paired = { ...read, origin: { ...read.origin, path: account.path } }
    expect(descriptorOf(paired)).toBe(account.descriptor)

    const signed = exchanges.filter(
      one => one.cmd === 'sign' && one.response.sig,
    )
    for (const { plainDigest, request, response } of signed) {
      const [branch, index] = request.subpath
      const { publicKey } = deriveAddress(paired, { branch, index })
      const digest = hex.decode(plainDigest)
      const signature = await card.sign(
        '654321',
        digest,
        request.subpath,
        publicKey,
      )
      expect(hex.encode(signature)).toBe(response.sig)
    }
    expect(left).toEqual([])
  })
})
