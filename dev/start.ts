import { createDatabaseIfAbsent, loadDatabaseUrl } from './backend/postgres';
import { buildServer, runCli, waitForPorts } from './backend/server';
import { assertOnlyDemoUsers } from './demo/load-accounts';
import { loadDemoData } from './demo/load-demo-data';
import { chooseAddresses } from './launcher/addresses';
import { buildApiCommand, buildBundlerCommands, runProcesses } from './launcher/processes';
import { runLauncher } from './launcher/run-launcher';
import { printSummary } from './launcher/summary';

runLauncher(async () => {
  const databaseUrl = loadDatabaseUrl();
  await createDatabaseIfAbsent(databaseUrl);
  await assertOnlyDemoUsers(databaseUrl);

  await buildServer();
  await runCli(databaseUrl, ['db', 'migrate']);

  const addresses = await chooseAddresses();
  const commands = [buildApiCommand(addresses), ...buildBundlerCommands(addresses)];

  await runProcesses(commands, async () => {
    console.log('Loading the demo data…');
    await waitForPorts([addresses.apiPort]);
    await loadDemoData({ databaseUrl, apiUrl: `http://localhost:${addresses.apiPort}` });

    await waitForPorts([addresses.metroPort, addresses.previewPort]);
    printSummary(addresses);
  });
});
