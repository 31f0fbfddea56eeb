import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Forwards a loopback port to `target`, which holds the options of `net.connect`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  const peersBySocket = new Map();
  const waitingSockets = [];
  let state = 'open';

  function trackSocket(socket) {
    sockets.add(socket);
    socket.setNoDelay();
    socket.on('error', () => {});
    socket.on('close', () => {
      sockets.delete(socket);
      peersBySocket.get(socket)?.end();
    });
    return socket;
  }

  function forwardSocket(client) {
    const upstream = trackSocket(connect(target));
    peersBySocket.set(client, upstream).set(upstream, client);
    for (const socket of [client, upstream]) {
      socket.on('data', chunk => peersBySocket.get(socket)?.write(chunk));
    }
  }

  const listener = createServer(client => {
    trackSocket(client);
    if (state === 'open') {
      forwardSocket(client);
    } else if (state === 'stalled') {
      waitingSockets.push(client);
    } else {
      client.resetAndDestroy();
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  /** Closes every connection, and resets new ones. */
  function cutConnections() {
    state = 'cut';
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: listener.address().port,
    cutConnections,
    /** Silently drops all data of open connections for good, and holds new ones. */
    stallConnections() {
      state = 'stalled';
      peersBySocket.clear();
    },
    countWaitingConnections: () => waitingSockets.length,
    /** Forwards new and waiting connections. */
    restoreConnections() {
      state = 'open';
      waitingSockets
        .splice(0)
        .filter(socket => !socket.destroyed)
        .forEach(forwardSocket);
    },
    async stop() {
      cutConnections();
      await once(listener.close(), 'close');
    },
  };
}
