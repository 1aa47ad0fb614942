import isDeepEqual from 'fast-deep-equal';
import { type ReactElement, useState } from 'react';
import { DeletePlantButton } from '../components/plant/DeletePlantButton';
import { PlantFields } from '../components/plant/PlantFields';
import { PlantNameField } from '../components/plant/PlantNameField';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { showSuccessToast } from '../components/ui/toasts';
import { requiresRestart } from '../domain/plantLifecycle';
import { findPlantPreset } from '../domain/searchPlantPresets';
import { PLANT_NAME_RULE, validateText } from '../domain/textInput';
import type { PlantDetails } from '../domain/types/plant';
import { useFormLifecycle } from '../hooks/useFormLifecycle';
import { useActions } from '../hooks/usePlanner';
import { usePlantState } from '../hooks/usePlantState';
import { useDisplay } from '../i18n/DisplayContext';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';
import { FormScreen } from './shared/FormScreen';
import { SeasonNotice } from './shared/SeasonNotice';

export function EditPlantScreen({ navigation, route }: ScreenProps<'EditPlant'>): ReactElement {
  const { editPlant, deletePlant } = useActions();
  const { plant } = usePlantState(route.params.plantId);
  const [changes, setChanges] = useState<Partial<PlantDetails>>({});
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const details: PlantDetails = { ...plant, ...changes };
  const isRestart = requiresRestart(plant, details, useDisplay().today);
  const form = useFormLifecycle(!isDeepEqual(details, plant), () => navigation.popTo('Today'));

  function changeFields(nextChanges: Partial<PlantDetails>): void {
    setChanges((previous) => ({ ...previous, ...nextChanges }));
  }

  function changeName(name: string): void {
    changeFields({ name, illustration: findPlantPreset(name)?.illustration ?? plant.illustration });
  }

  async function savePlant(): Promise<void> {
    if (await form.submitForm(() => editPlant(plant.id, details))) {
      showSuccessToast(translate('plantForm.saved', { name: details.name.trim() }));
    }
  }

  function handleSave(): void {
    if (validateText(details.name, PLANT_NAME_RULE)) form.rejectSubmission();
    else if (isRestart) setIsConfirmingRestart(true);
    else void savePlant();
  }

  return (
    <FormScreen
      title={translate('plantForm.editTitle')}
      form={form}
      saveLabel={translate('plantForm.save')}
      onSave={handleSave}
    >
      <PlantNameField name={details.name} wasSubmitted={form.wasSubmitted} onChange={changeName} />
      <PlantFields
        details={details}
        onChange={changeFields}
        moveAdvice={
          (plant.currentDay === 1 || isRestart) && (
            <SeasonNotice plant={details} onUseDate={(startDate) => changeFields({ startDate })} />
          )
        }
      />
      <DeletePlantButton
        name={plant.name}
        onDelete={() => form.submitForm(() => deletePlant(plant.id))}
      />
      {isConfirmingRestart && (
        <ConfirmDialog
          title={translate('plantForm.changeMoveTitle')}
          message={translate('plantForm.changeMoveMessage')}
          confirmLabel={translate('plantForm.changeMoveConfirm')}
          onConfirm={savePlant}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </FormScreen>
  );
}
