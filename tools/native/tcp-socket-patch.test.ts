import { readFileSync } from 'node:fs'
import { join } from 'node:path'

const source = name =>
  readFileSync(
    join(
      __dirname,
      '../../node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket',
      `${name}.java`,
    ),
    'utf8',
  )

describe('the patch to react-native-tcp-socket is applied', () => {
  test('Android checks the host name before it reads anything', () => {
    const client = source('TcpSocketClient')
    expect(client).toMatch(/verifyHostName\(.*\);\s*}\s*startListening\(\);/)
    expect(client).toContain('getDefaultHostnameVerifier().verify(host,')
  })

  test('Android gives the public key of any certificate, on any version', () => {
    const helper = source('SSLCertificateHelper')
    expect(helper).toContain('instanceof RSAPublicKey')
    expect(helper).not.toContain('SDK_INT')
  })

  test('closing a socket that is still starting does not throw', () => {
    expect(source('TcpSocketModule')).toContain(
      'if (!socketMap.containsKey(cId)) return;',
    )
  })
})
