import { type ReactElement, useState } from 'react';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { LinkRow } from '../../components/ui/LinkRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Section } from '../../components/ui/Section';
import { showSuccessToast } from '../../components/ui/toasts';
import { canAddPlant } from '../../domain/freeLimit';
import type { Plant } from '../../domain/types/plant';
import { useActions, usePlanner } from '../../hooks/usePlanner';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../routes';

type PathChange = 'restart' | 'complete';

interface Props {
  plant: Plant;
  onChanged(): void;
}

export function PathSection({ plant, onChanged }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { restartPlant, completePlant } = useActions();
  const isAddAllowed = usePlanner((state) => canAddPlant(state.garden));
  const [pendingChange, setPendingChange] = useState<PathChange | null>(null);
  const isComplete = plant.status === 'complete';
  const { name } = plant;

  function handleRestart(): void {
    if (isComplete && !isAddAllowed) navigation.navigate('Paywall');
    else setPendingChange('restart');
  }

  async function applyChange(change: PathChange): Promise<void> {
    const saveChange = change === 'restart' ? restartPlant : completePlant;
    if (!(await saveChange(plant.id))) return;
    showSuccessToast(translate(`detail.${change}Result`, { name }));
    onChanged();
  }

  return (
    <Section title={translate(`moveType.${plant.moveType}.label`)}>
      <RowGroup>
        <LinkRow icon="refresh" title={translate('detail.restart')} onPress={handleRestart} />
        {!isComplete && (
          <LinkRow
            icon="ribbon-outline"
            title={translate('detail.complete')}
            onPress={() => setPendingChange('complete')}
          />
        )}
      </RowGroup>
      {pendingChange && (
        <ConfirmDialog
          title={translate(`detail.${pendingChange}Title`)}
          message={translate(`detail.${pendingChange}Message`, { name })}
          confirmLabel={translate(`detail.${pendingChange}Confirm`)}
          onConfirm={() => applyChange(pendingChange)}
          onClose={() => setPendingChange(null)}
        />
      )}
    </Section>
  );
}
