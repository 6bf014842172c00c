import { Buffer } from 'buffer'

// bc-ur and bip39 reach for a global Buffer as they load.
globalThis.Buffer ??= Buffer
