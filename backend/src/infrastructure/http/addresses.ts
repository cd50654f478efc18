import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

export interface Network {
  resolve(hostname: string): Promise<LookupAddress[]>;
  isPublic(address: string): boolean;
}

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** False for loopback, private, link-local and every other reserved range. */
export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.process(address);
  // A NAT64 address leads to the IPv4 address in its last four bytes.
  const target = parsed.range() === 'rfc6052' ? ipaddr.fromByteArray(parsed.toByteArray().slice(-4)) : parsed;
  return target.range() === 'unicast' && (target.kind() === 'ipv4' || target.match(GLOBAL_IPV6));
}

export const systemNetwork: Network = {
  resolve: (hostname) => lookup(hostname, { all: true }),
  isPublic: isPublicAddress,
};
