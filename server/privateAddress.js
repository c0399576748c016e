import { BlockList, isIP } from 'node:net';

const privateRanges = new BlockList();
privateRanges.addSubnet('127.0.0.0', 8);
privateRanges.addSubnet('10.0.0.0', 8);
privateRanges.addSubnet('172.16.0.0', 12);
privateRanges.addSubnet('192.168.0.0', 16);
privateRanges.addAddress('::1', 'ipv6');
privateRanges.addSubnet('fc00::', 7, 'ipv6');

/** Whether a host is loopback or on a private network. "All interfaces" (0.0.0.0) is neither. */
export function isPrivateAddress(host) {
  const bare = host.replace(/^\[|\]$/g, '');
  const family = isIP(bare);
  return family ? privateRanges.check(bare, `ipv${family}`) : bare.toLowerCase() === 'localhost';
}
