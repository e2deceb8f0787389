import { once } from 'node:events';
import { createServer } from 'node:net';

const portCount = Number(process.argv[2]);
const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
await Promise.all(servers.map((server) => once(server, 'listening')));
console.log(servers.map((server) => server.address().port).join(' '));
servers.forEach((server) => server.close());
