import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FakeDevice } from '@/dev/fakes/device';
import { useStore } from 'zustand';

import { ControlRow } from './ControlRow';
import type { Control } from './controls';

export function OptionControl({ device, control }: { device: FakeDevice; control: Control }) {
  const state = useStore(device);
  const optionLabels = Object.keys(control.options);

  // The selected option is the one whose settings would change nothing.
  const selectedLabel = optionLabels.find(
    (label) => JSON.stringify({ ...state, ...control.options[label] }) === JSON.stringify(state),
  );

  return (
    <ControlRow label={control.label}>
      <SegmentedControl
        label={control.label}
        options={optionLabels.map((label) => ({ label, value: label }))}
        value={selectedLabel ?? null}
        onChange={(label) => device.setState({ ...control.options[label] })}
      />
    </ControlRow>
  );
}
