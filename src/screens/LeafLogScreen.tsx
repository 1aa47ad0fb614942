import { type ReactElement, useState } from 'react';
import { LeafConditionPicker } from '../components/history/LeafConditionPicker';
import { AppText } from '../components/ui/AppText';
import { FieldError } from '../components/ui/FieldError';
import { TextField } from '../components/ui/TextField';
import { showSuccessToast } from '../components/ui/toasts';
import { LEAF_NOTE_RULE, validateText } from '../domain/textInput';
import type { LeafCondition } from '../domain/types/history';
import { useFormLifecycle } from '../hooks/useFormLifecycle';
import { useActions } from '../hooks/usePlanner';
import { usePlantState } from '../hooks/usePlantState';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';
import { FormScreen } from './shared/FormScreen';

export function LeafLogScreen({ navigation, route }: ScreenProps<'LeafLog'>): ReactElement {
  const { addLeafLog } = useActions();
  const { plant } = usePlantState(route.params.plantId);
  const [condition, setCondition] = useState<LeafCondition | null>(null);
  const [note, setNote] = useState('');
  const form = useFormLifecycle(condition !== null || note !== '', navigation.goBack);

  async function handleSave(): Promise<void> {
    if (condition === null) return form.rejectSubmission();
    if (validateText(note, LEAF_NOTE_RULE)) return form.rejectSubmission('bottom');
    if (await form.submitForm(() => addLeafLog(plant.id, condition, note))) {
      showSuccessToast(translate('leafLog.saved'));
    }
  }

  return (
    <FormScreen
      title={translate('leafLog.title')}
      form={form}
      saveLabel={translate('leafLog.save')}
      onSave={handleSave}
    >
      <AppText role="heading" variant="value">
        {translate('leafLog.question', { name: plant.name })}
      </AppText>
      {form.wasSubmitted && condition === null && (
        <FieldError message={translate('leafLog.conditionMissing')} />
      )}
      <LeafConditionPicker plant={plant} selectedCondition={condition} onSelect={setCondition} />
      <TextField
        label={translate('leafLog.note')}
        placeholder={translate('leafLog.notePlaceholder')}
        value={note}
        onChangeText={setNote}
        rule={LEAF_NOTE_RULE}
        multiline
      />
    </FormScreen>
  );
}
