import { registerRootComponent } from 'expo';

import type { FakeDevice } from '@/dev/fakes/device';

import { Simulator } from './Simulator';

export function registerSimulator(device: FakeDevice): void {
  registerRootComponent(() => <Simulator device={device} />);
}
