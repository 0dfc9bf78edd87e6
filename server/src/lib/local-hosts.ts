import { BlockList, isIPv6 } from 'node:net';

const LOCAL_NAME_PATTERN = /^localhost$|\.(?:localhost|local)$/;

const localAddresses = new BlockList();
localAddresses.addSubnet('127.0.0.0', 8);
localAddresses.addSubnet('10.0.0.0', 8);
localAddresses.addSubnet('172.16.0.0', 12);
localAddresses.addSubnet('192.168.0.0', 16);
localAddresses.addAddress('::1', 'ipv6');
localAddresses.addSubnet('fc00::', 7, 'ipv6');

/** Whether the hostname of a URL is a loopback or private address, or a name of the local network. */
export function isLocalHostname(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  return (
    LOCAL_NAME_PATTERN.test(hostname) ||
    localAddresses.check(address, isIPv6(address) ? 'ipv6' : 'ipv4')
  );
}
