import { networkInterfaces } from 'node:os';

import getPort, { portNumbers } from 'get-port';

const DEFAULT_API_PORT = 3000;
const DEFAULT_METRO_PORT = 8081;
const DEFAULT_PREVIEW_PORT = 8090;
const PORT_SEARCH_COUNT = 8;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun)/i;

export interface DevAddresses {
  /** The address of this computer on the local network. */
  lanHost: string;
  apiPort: number;
  metroPort: number;
  previewPort: number;
}

function findLanHost(): string {
  const lanAddress = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);

  return lanAddress?.address ?? 'localhost';
}

function findFreePort(preferredPort: number): Promise<number> {
  return getPort({ port: portNumbers(preferredPort, preferredPort + PORT_SEARCH_COUNT) });
}

export async function chooseAddresses(): Promise<DevAddresses> {
  return {
    lanHost: process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanHost(),
    apiPort: await findFreePort(Number(process.env.PORT) || DEFAULT_API_PORT),
    metroPort: await findFreePort(DEFAULT_METRO_PORT),
    previewPort: await findFreePort(DEFAULT_PREVIEW_PORT),
  };
}
