// The library's own JavaScript runs, over a stand-in for its native module that
// uses Node's sockets and reaches only loopback.
const net = require('node:net')
const tls = require('node:tls')
const { DeviceEventEmitter, NativeModules } = require('react-native')

const sockets = new Map()
const tlsOptions = new Map()

function connect(id, host, port) {
  if (host !== '127.0.0.1') throw new Error(`A test dialled ${host}.`)
  const emit = (name, event) => DeviceEventEmitter.emit(name, { id, ...event })
  const onConnect = () => emit('connect', { connection: {} })
  const socket = tlsOptions.has(id)
    ? tls.connect(tlsOptions.get(id), onConnect)
    : net.connect({ host, port }, onConnect)
  socket
    .on('data', data => emit('data', { data: data.toString('base64') }))
    .on('end', () => emit('end'))
    .on('error', error => emit('error', { error: error.message }))
    .on('close', hadError => emit('close', { hadError }))
  sockets.set(id, socket)
}

NativeModules.TcpSockets = {
  connect,
  startTLS: (id, options) => tlsOptions.set(id, options),
  write: (id, data) => sockets.get(id).write(Buffer.from(data, 'base64')),
  end: id => sockets.get(id).end(),
  destroy: id => sockets.get(id).destroy(),
  setNoDelay: id => sockets.get(id).setNoDelay(),
  // The bare key, as iOS gives it.
  getPeerCertificate: async id => ({
    pubkey: sockets.get(id).getPeerCertificate().pubkey.toString('base64'),
  }),
  addListener() {},
  removeListeners() {},
}

module.exports = jest.requireActual('react-native-tcp-socket')
