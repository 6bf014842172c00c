// esbuild injects this wherever bc-ur or the signer names Node's Buffer.
export { Buffer } from 'buffer'
