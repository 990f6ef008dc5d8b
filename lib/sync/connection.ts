import type { SyncContext } from './sync-context';

/** The system can wrongly report that it is offline, so that report is checked with a request. */
export async function checkConnection({
  connectivity,
  api,
  status,
  signal,
}: SyncContext): Promise<boolean> {
  const isOnline =
    (await connectivity.isOnline()) ||
    (await api.getHealth(signal).then(
      () => true,
      () => false,
    ));

  status.setState({ isOnline });

  return isOnline;
}
