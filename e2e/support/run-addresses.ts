import type { BackendAddresses } from '@/dev/backend/server';

interface RunAddresses extends BackendAddresses {
  previewUrl: string;
}

/** Workers are separate processes that inherit the environment of the global setup. */
export function publishRunAddresses(addresses: RunAddresses): void {
  process.env.E2E_RUN_ADDRESSES = JSON.stringify(addresses);
}

export function getRunAddresses(): RunAddresses {
  const addressesJson = process.env.E2E_RUN_ADDRESSES;

  if (addressesJson === undefined) {
    throw new Error('E2E_RUN_ADDRESSES is not set: the global setup has not run');
  }

  return JSON.parse(addressesJson);
}
