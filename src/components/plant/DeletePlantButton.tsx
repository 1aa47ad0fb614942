import { type ReactElement, useState } from 'react';
import { translate } from '../../i18n/translate';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/toasts';

interface Props {
  name: string;
  /** Called after confirmation. Resolves to true when the plant was deleted. */
  onDelete(): Promise<boolean>;
}

export function DeletePlantButton({ name, onDelete }: Props): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  async function handleConfirm(): Promise<void> {
    if (await onDelete()) showSuccessToast(translate('plantForm.deleted', { name }));
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={translate('plantForm.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={translate('plantForm.deleteTitle', { name })}
          message={translate('plantForm.deleteMessage')}
          confirmLabel={translate('plantForm.deleteConfirm')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
