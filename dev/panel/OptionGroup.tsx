import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section } from '../../src/components/ui/Section';
import { SegmentedControl } from '../../src/components/ui/SegmentedControl';
import type { DevSettings, DevSettingsStore } from '../devSettings';

type OptionField = Exclude<
  keyof DevSettings,
  'isSchedulingFailing' | 'purchaseRef' | 'clockOffsetMs'
>;

interface Props<Field extends OptionField> {
  title: string;
  settingsStore: DevSettingsStore;
  field: Field;
  options: readonly DevSettings[Field][];
  onChanged?(): void;
}

function formatOption(option: string): string {
  return option === 'low3' ? 'low of 3 °C' : option.replace(/[A-Z]/g, ' $&').toLowerCase();
}

export function OptionGroup<Field extends OptionField>({
  title,
  settingsStore,
  field,
  options,
  onChanged,
}: Props<Field>): ReactElement {
  const value = useStore(settingsStore, (settings) => settings[field]);

  function handleChange(option: DevSettings[Field]): void {
    settingsStore.setState({ [field]: option });
    onChanged?.();
  }

  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        value={value}
        options={options}
        getLabel={formatOption}
        onChange={handleChange}
      />
    </Section>
  );
}
