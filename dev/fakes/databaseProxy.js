import {once} from 'node:events';
import net from 'node:net';
import {noop} from 'es-toolkit';

const HEADER_LENGTH = 4;
const COM_QUERY = 3;

/** Returns the MySQL client `packet`, with `rewriteSql(sql)` in place of its statement. */
function rewritePacket(packet, rewriteSql) {
  const isQuery = packet[3] === 0 && packet[HEADER_LENGTH] === COM_QUERY;
  if (!isQuery || !rewriteSql) {
    return packet;
  }
  // For MySQL, but not MariaDB, two bytes announce that no query attributes follow.
  const sqlOffset = HEADER_LENGTH + (packet[HEADER_LENGTH + 1] === 0 ? 3 : 1);
  const newPacket = Buffer.concat([
    packet.subarray(0, sqlOffset),
    Buffer.from(rewriteSql(packet.toString('utf8', sqlOffset))),
  ]);
  newPacket.writeUIntLE(newPacket.length - HEADER_LENGTH, 0, 3);
  return newPacket;
}

function readPackets(socket, onPacket) {
  let buffer = Buffer.alloc(0);
  socket.on('data', data => {
    buffer = Buffer.concat([buffer, data]);
    while (buffer.length >= HEADER_LENGTH) {
      const packetLength = HEADER_LENGTH + buffer.readUIntLE(0, 3);
      if (buffer.length < packetLength) {
        return;
      }
      onPacket(buffer.subarray(0, packetLength));
      buffer = buffer.subarray(packetLength);
    }
  });
}

/**
 * Starts a TCP proxy to `databaseUrl`. A connection follows the object that was `proxy.faults` when it
 * was opened, so changing that object affects open connections, and replacing it only new ones:
 * `isDown` refuses connections, `isSilent` drops all data and hides a close, and `rewriteSql(sql)`
 * replaces statements.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: url.port || 3306, noDelay: true};
  const sockets = [];
  const proxy = {
    faults: {},
    dropConnections: () =>
      sockets.splice(0).forEach(socket => socket.destroy()),
    close() {
      proxy.dropConnections();
      server.close();
    },
  };

  const server = net.createServer(
    {noDelay: true, allowHalfOpen: true},
    clientSocket => {
      const {faults} = proxy;
      if (faults.isDown) {
        clientSocket.destroy();
        return;
      }
      const serverSocket = net.connect(target);
      const forwardData = (socket, data) =>
        faults.isSilent || socket.write(data);
      readPackets(clientSocket, packet =>
        forwardData(serverSocket, rewritePacket(packet, faults.rewriteSql)),
      );
      serverSocket.on('data', data => forwardData(clientSocket, data));
      const socketPair = [clientSocket, serverSocket];
      const closeSockets = () =>
        faults.isSilent || socketPair.forEach(socket => socket.end());
      for (const socket of socketPair) {
        sockets.push(socket);
        socket
          .on('error', noop)
          .on('end', closeSockets)
          .on('close', closeSockets);
      }
    },
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  return Object.assign(proxy, {url: url.href});
}
