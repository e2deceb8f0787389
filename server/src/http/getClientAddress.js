import { isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address) {
  const [head, tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const groups = [...head, ...Array(IPV6_GROUP_COUNT - head.length - tail.length).fill('0'), ...tail];
  return groups.slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Returns the address by which a client is rate limited. An IPv6 subscriber controls a whole /64 prefix.
 *
 * @param {import('hono').Context} context
 * @param {number} trustedProxyCount Only this many X-Forwarded-For entries, from the right, are trusted.
 * @returns {string}
 */
export function getClientAddress(context, trustedProxyCount) {
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ''];
  const address = (addresses.at(-1 - trustedProxyCount) ?? addresses.at(-1)).trim().replace(/^::ffff:(?=\d+\.)/, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
