import { waitForPorts } from './backend/server';
import { buildFakeSeed } from './demo/fake-seed';
import { createFakeServer } from './fake-server/fake-server';
import { startFakeHttpServer } from './fake-server/http-server';
import { chooseAddresses } from './launcher/addresses';
import { buildBundlerCommands, runProcesses } from './launcher/processes';
import { runLauncher } from './launcher/run-launcher';
import { printSummary } from './launcher/summary';

runLauncher(async () => {
  const addresses = await chooseAddresses();
  await startFakeHttpServer(createFakeServer(buildFakeSeed()), addresses.apiPort);

  await runProcesses(buildBundlerCommands(addresses), async () => {
    await waitForPorts([addresses.metroPort, addresses.previewPort]);

    printSummary(addresses);
    console.log(
      `The API is the fake server. To set a fault: curl -X PUT localhost:${addresses.apiPort}/fault/500\n`,
    );
  });
});
