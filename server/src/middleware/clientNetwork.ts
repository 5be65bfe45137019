import { isIPv6 } from 'node:net';
import { expandIPv6 } from 'hono/utils/ipaddr';

interface Connection {
  socketAddress: string;
  forwardedFor: string | undefined;
}

/**
 * Returns the client's IPv4 address, or its IPv6 /64 network, which one subscriber controls.
 * Each trusted proxy appends its peer to X-Forwarded-For; earlier entries come from the client.
 */
export function getClientNetwork(
  { socketAddress, forwardedFor }: Connection,
  trustedProxyCount: number,
): string {
  const hops = [...(forwardedFor?.split(',') ?? []), socketAddress];
  const hop = hops.at(-1 - trustedProxyCount) ?? socketAddress;
  const address = hop.trim().replace(/^::ffff:/, '');
  return isIPv6(address) ? `${expandIPv6(address).split(':', 4).join(':')}::/64` : address;
}
