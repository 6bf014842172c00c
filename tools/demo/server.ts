import { startPractice } from '../practice/server'
import { signerSite } from '../signer/site'
import { appSite } from './app-site'

/** The practice chain, the stand-in signer and the web build, on one loopback port. */
export const startDemo = (options: Parameters<typeof startPractice>[0] = {}) =>
  startPractice({
    ...options,
    fallback: (request, response) =>
      (/^\/signer(\/|\?|$)/.test(request.url ?? '') ? signerSite : appSite)(
        request,
        response,
      ),
  })
