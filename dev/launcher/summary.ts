import type { DevAddresses } from './addresses';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from '../demo/accounts';

export function printSummary({ lanHost, apiPort, metroPort, previewPort }: DevAddresses): void {
  console.log(`
Aldaba is running. Ctrl-C stops it.

  Preview      http://localhost:${previewPort}
  API          http://${lanHost}:${apiPort}
  Metro        http://${lanHost}:${metroPort}  (enter this in the phone's development build)

  Collector    ${DEMO_ACCOUNTS.mariana.email}
  Supervisor   ${DEMO_ACCOUNTS.carmen.email}
  Password     ${DEMO_PASSWORD}  (dev/README.md lists the other logins)
`);
}
