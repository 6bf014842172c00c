import { createCipheriv, createHash } from 'node:crypto'

import { secp256k1 } from '@noble/curves/secp256k1.js'
import { HARDENED_OFFSET, HDKey } from '@scure/bip32'
import { decode, encode } from 'cborg'

const SELECT = '00a404000ff0436f696e6b697465434152447631'
const DEFAULT_PATH = [84, 0, 0].map(step => step + HARDENED_OFFSET)

const sha256 = (...parts: (Uint8Array | string)[]) =>
  Uint8Array.from(
    parts
      .reduce((hash, part) => hash.update(part), createHash('sha256'))
      .digest(),
  )
const xor = (data: Uint8Array, mask: Uint8Array) =>
  data.map((byte, at) => byte ^ mask[at]!)
const sign = (digest: Uint8Array, key: Uint8Array) =>
  secp256k1.sign(digest, key, { prehash: false })

function certify(publicKey: Uint8Array, issuer: Uint8Array) {
  const certificate = secp256k1.sign(sha256(publicKey), issuer, {
    prehash: false,
    format: 'recovered',
  })
  certificate[0]! += 39
  return certificate
}

const ROOT = sha256('simulated root')
const BATCH = sha256('simulated batch')

/** Where a simulated card's certificates end. The app trusts only the maker's root. */
export const SIMULATED_ROOT_KEY = Buffer.from(
  secp256k1.getPublicKey(ROOT),
).toString('hex')

interface Command {
  cmd: string
  nonce: Uint8Array
  epubkey: Uint8Array
  xcvc: Uint8Array
  chain_code: Uint8Array
  data: Uint8Array
  digest: Uint8Array
  master: boolean
  path: number[]
  subpath: number[]
}

type Reply = Record<string, unknown>

const refusal = (code: number, error: string): Reply => ({ error, code })

/** A TAPSIGNER at the level of its APDUs, written from the maker's protocol document. For tests. */
export class SimulatedCard {
  cvc = '123456'
  readonly backupKey = new Uint8Array(16).fill(0x41)
  master: HDKey | null = null
  path = DEFAULT_PATH
  /** Changes to the status map, to pose as another product or firmware. */
  statusExtras: Reply = {}
  /** Which `sign` commands, counted from 1, fail with error 205. */
  isUnlucky: (attempt: number) => boolean = attempt => attempt % 8 === 3
  readonly commands: string[] = []
  signatures = 0

  private readonly cardKey: Uint8Array
  private nonce: Uint8Array
  private selected = false
  private backups = 0
  private wrongTries = 0
  private delay = 0
  private signAttempts = 0

  constructor(private readonly name = 'card') {
    this.cardKey = sha256(name, 'key')
    this.nonce = sha256(name, 'nonce').slice(0, 16)
  }

  /** The card enters a phone's field. */
  powerUp(): void {
    this.selected = false
    this.renewNonce()
  }

  transceive(apdu: Uint8Array): Uint8Array {
    const reply = (body: Reply) => Uint8Array.of(...encode(body), 0x90, 0x00)
    if (Buffer.from(apdu).toString('hex') === SELECT) {
      this.selected = true
      return reply(this.status())
    }
    if (!this.selected || apdu[1] !== 0xcb) return Uint8Array.of(0x6d, 0x00)
    if (apdu[4] !== apdu.length - 5) return Uint8Array.of(0x67, 0x00)
    const command = decode(apdu.subarray(5)) as Command
    this.commands.push(command.cmd)
    return reply(this.answer(command))
  }

  private renewNonce() {
    this.nonce = sha256(this.nonce).slice(0, 16)
    return this.nonce
  }

  private status(): Reply {
    return {
      proto: 1,
      ver: '1.0.3',
      birth: 700_001,
      tapsigner: true,
      num_backups: this.backups,
      pubkey: secp256k1.getPublicKey(this.cardKey),
      card_nonce: this.nonce,
      ...(this.master && { path: this.path }),
      ...(this.delay > 0 && { auth_delay: this.delay }),
      ...this.statusExtras,
    }
  }

  private answer(command: Command): Reply {
    switch (command.cmd) {
      case 'status':
        return this.status()
      case 'certs':
        return {
          cert_chain: [
            certify(secp256k1.getPublicKey(this.cardKey), BATCH),
            certify(secp256k1.getPublicKey(BATCH), ROOT),
          ],
        }
      case 'check': {
        const digest = sha256('OPENDIME', this.nonce, command.nonce)
        const signature = sign(digest, this.cardKey)
        return { auth_sig: signature, card_nonce: this.renewNonce() }
      }
      case 'wait':
        this.delay = Math.max(0, this.delay - 1)
        return { success: true, auth_delay: this.delay }
    }
    if (this.delay > 0) return refusal(429, 'rate limited')
    const sessionKey = sha256(
      secp256k1.getSharedSecret(this.cardKey, command.epubkey),
    )
    const mask = xor(sessionKey, sha256(this.nonce, command.cmd))
    if (Buffer.from(xor(command.xcvc, mask)).toString() !== this.cvc) {
      if (++this.wrongTries >= 3) this.delay = 15
      return refusal(401, 'bad auth')
    }
    this.wrongTries = 0
    const reply = this.answerOwner(command, sessionKey)
    return reply.error ? reply : { ...reply, card_nonce: this.renewNonce() }
  }

  private answerOwner(command: Command, sessionKey: Uint8Array): Reply {
    const { master } = this
    if (command.cmd === 'new') {
      if (master) return refusal(406, 'invalid state')
      const privateKey = sha256(this.name, 'master')
      this.master = new HDKey({ privateKey, chainCode: command.chain_code })
      return { slot: 0 }
    }
    if (!master) return refusal(406, 'invalid state')
    const nodeAt = (path: number[]) =>
      path.reduce((node, index) => node.deriveChild(index), master)

    switch (command.cmd) {
      case 'backup': {
        const steps = this.path.map(step => `/${step - HARDENED_OFFSET}h`)
        const text = `${master.privateExtendedKey}\nm${steps.join('')}\n`
        const zeros = new Uint8Array(16)
        const cipher = createCipheriv('aes-128-ctr', this.backupKey, zeros)
        this.backups += 1
        return { data: Uint8Array.from(cipher.update(text)) }
      }
      case 'change':
        if (this.backups === 0) return refusal(425, 'backup first')
        this.cvc = Buffer.from(xor(command.data, sessionKey)).toString()
        return { success: true }
      case 'xpub': {
        const node = command.master ? master : nodeAt(this.path)
        const xpub = Buffer.alloc(78)
        xpub.writeUInt32BE(0x0488b21e)
        xpub.writeUInt8(node.depth, 4)
        xpub.writeUInt32BE(node.index, 9)
        xpub.set([...node.chainCode!, ...node.publicKey!], 13)
        return { xpub: Uint8Array.from(xpub) }
      }
      case 'derive': {
        this.path = command.path
        const { chainCode, publicKey } = nodeAt(this.path)
        const digest = sha256('OPENDIME', this.nonce, command.nonce, chainCode!)
        return {
          sig: sign(digest, master.privateKey!),
          chain_code: chainCode,
          master_pubkey: master.publicKey,
          pubkey: publicKey,
        }
      }
      case 'sign': {
        if (this.isUnlucky(++this.signAttempts)) {
          if (this.statusExtras.ver === '0.9.0') this.renewNonce()
          return refusal(205, 'unlucky number')
        }
        const node = nodeAt([...this.path, ...command.subpath])
        this.signatures += 1
        return {
          slot: 0,
          sig: sign(xor(command.digest, sessionKey), node.privateKey!),
          pubkey: node.publicKey,
        }
      }
      default:
        return refusal(404, 'unknown command')
    }
  }
}
