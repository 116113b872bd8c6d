import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTE_COUNT = 8;

/** Returns the part of `ipAddress` that one subscriber cannot vary: all of IPv4, and the /64 of IPv6. */
export function getNetworkPrefix(ipAddress: string): string {
  return ipaddr.isValid(ipAddress)
    ? ipaddr.process(ipAddress).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join('.')
    : ipAddress;
}
