import { z } from 'zod';

import { zCompany, zUser } from '@/lib/api/generated/zod.gen';
import type { KeyValueStore } from '@/lib/device/services';

const REGISTRY_KEY = 'accounts';

const accountSchema = z.object({ user: zUser, company: zCompany });

// The registry holds no secret. It is a preference because the secure store limits the size of a
// value, cannot list its keys and, on iOS, outlives an uninstall.
const registrySchema = z.object({
  accounts: z.array(accountSchema),
  activeUserId: z.string().nullable(),
});

export type Account = z.infer<typeof accountSchema>;

type Registry = z.infer<typeof registrySchema>;

/** Returns every user who has data on this phone, and the one who is signed in. */
export async function readRegistry(preferences: KeyValueStore): Promise<Registry> {
  const json = await preferences.getItem(REGISTRY_KEY);

  return json === null
    ? { accounts: [], activeUserId: null }
    : registrySchema.parse(JSON.parse(json));
}

function writeRegistry(preferences: KeyValueStore, registry: Registry): Promise<void> {
  return preferences.setItem(REGISTRY_KEY, JSON.stringify(registry));
}

async function listOtherAccounts(preferences: KeyValueStore, userId: string): Promise<Account[]> {
  const { accounts } = await readRegistry(preferences);

  return accounts.filter(({ user }) => user.id !== userId);
}

export async function findAccountByEmail(
  preferences: KeyValueStore,
  email: string,
): Promise<Account | undefined> {
  const { accounts } = await readRegistry(preferences);

  return accounts.find(({ user }) => user.email.toLowerCase() === email.toLowerCase());
}

export async function findActiveAccount(preferences: KeyValueStore): Promise<Account | undefined> {
  const { accounts, activeUserId } = await readRegistry(preferences);

  return accounts.find(({ user }) => user.id === activeUserId);
}

export async function saveActiveAccount(
  preferences: KeyValueStore,
  account: Account,
): Promise<void> {
  const accounts = [account, ...(await listOtherAccounts(preferences, account.user.id))];

  await writeRegistry(preferences, { accounts, activeUserId: account.user.id });
}

export async function clearActiveAccount(preferences: KeyValueStore): Promise<void> {
  const { accounts } = await readRegistry(preferences);

  await writeRegistry(preferences, { accounts, activeUserId: null });
}

export async function removeAccount(preferences: KeyValueStore, userId: string): Promise<void> {
  const accounts = await listOtherAccounts(preferences, userId);

  await writeRegistry(preferences, { accounts, activeUserId: null });
}
