import { type ReactElement, useState } from 'react';
import { Button } from '../components/ui/Button';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { TextField } from '../components/ui/TextField';
import { showSuccessToast } from '../components/ui/toasts';
import { NOTE_RULE, validateText } from '../domain/textInput';
import { useFormLifecycle } from '../hooks/useFormLifecycle';
import { useActions } from '../hooks/usePlanner';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';
import { FormScreen } from './shared/FormScreen';

export function NoteScreen({ navigation, route }: ScreenProps<'Note'>): ReactElement {
  const { plantId, note } = route.params;
  const { addNote, editNote, deleteNote } = useActions();
  const savedText = note?.text ?? '';
  const [text, setText] = useState(savedText);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const form = useFormLifecycle(text !== savedText, navigation.goBack);

  async function handleSave(): Promise<void> {
    if (validateText(text, NOTE_RULE)) return form.rejectSubmission();
    if (await form.submitForm(() => (note ? editNote(note.id, text) : addNote(plantId, text)))) {
      showSuccessToast(translate('note.saved'));
    }
  }

  async function handleDelete(noteId: number): Promise<void> {
    if (await form.submitForm(() => deleteNote(noteId))) {
      showSuccessToast(translate('note.deleted'));
    }
  }

  return (
    <FormScreen
      title={translate(note ? 'note.editTitle' : 'note.addTitle')}
      form={form}
      saveLabel={translate('note.save')}
      onSave={handleSave}
    >
      <TextField
        label={translate('note.label')}
        placeholder={translate('note.placeholder')}
        value={text}
        onChangeText={setText}
        rule={NOTE_RULE}
        emptyMessage={form.wasSubmitted ? translate('note.empty') : undefined}
        multiline
        autoFocus={!note}
      />
      {note && (
        <Button
          variant="dangerText"
          icon="trash-outline"
          label={translate('note.delete')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
      {note && isConfirmingDelete && (
        <ConfirmDialog
          title={translate('note.deleteTitle')}
          message={translate('note.deleteMessage')}
          confirmLabel={translate('note.deleteConfirm')}
          isDestructive
          onConfirm={() => handleDelete(note.id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </FormScreen>
  );
}
