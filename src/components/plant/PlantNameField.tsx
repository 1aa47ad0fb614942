import type { ReactElement } from 'react';
import { PLANT_NAME_RULE } from '../../domain/textInput';
import { translate } from '../../i18n/translate';
import { TextField } from '../ui/TextField';

interface Props {
  name: string;
  wasSubmitted: boolean;
  onChange(name: string): void;
}

export function PlantNameField({ name, wasSubmitted, onChange }: Props): ReactElement {
  return (
    <TextField
      label={translate('plantForm.name')}
      placeholder={translate('plantForm.namePlaceholder')}
      value={name}
      onChangeText={onChange}
      rule={PLANT_NAME_RULE}
      emptyMessage={wasSubmitted ? translate('plantForm.nameEmpty') : undefined}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
