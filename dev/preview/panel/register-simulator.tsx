import type { FakeDevice } from '@/dev/fakes/device';
import { registerRootComponent } from 'expo';

import { Simulator } from './Simulator';

export function registerSimulator(device: FakeDevice): void {
  registerRootComponent(() => <Simulator device={device} />);
}
