import { Buffer } from 'buffer'
import { getRandomValues } from 'expo-crypto'
import { config } from 'zod'

// bc-ur and bip39 reach for a global Buffer as they load.
globalThis.Buffer ??= Buffer

// Hermes has no `crypto`, and without it noble silently stops blinding secret keys.
globalThis.crypto ??= { getRandomValues } as Crypto

// zod would otherwise compile its checks with `new Function`, which the web
// build's content security policy forbids and Hermes runs slowly.
config({ jitless: true })
