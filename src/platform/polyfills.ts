import { Buffer } from 'buffer'
import { config } from 'zod'

// bc-ur and bip39 reach for a global Buffer as they load.
globalThis.Buffer ??= Buffer

// zod would otherwise compile its checks with `new Function`, which the web
// build's content security policy forbids and Hermes runs slowly.
config({ jitless: true })
