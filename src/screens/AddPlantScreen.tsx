import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { PlantFields } from '../components/plant/PlantFields';
import { PlantNameField } from '../components/plant/PlantNameField';
import { PresetStrip } from '../components/plant/PresetStrip';
import { Banner } from '../components/ui/Banner';
import { IconLine } from '../components/ui/IconLine';
import { showSuccessToast } from '../components/ui/toasts';
import { endsOutdoors } from '../domain/paths';
import { PLANT_NAME_RULE, validateText } from '../domain/textInput';
import type { PlantPreset } from '../domain/types/plant';
import { useFormLifecycle } from '../hooks/useFormLifecycle';
import { useNewPlantDraft } from '../hooks/useNewPlantDraft';
import { useActions } from '../hooks/usePlanner';
import { useSavedPlace } from '../hooks/useSavedPlace';
import { useDisplay } from '../i18n/DisplayContext';
import { formatDistance } from '../i18n/formatUnits';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';
import { FormScreen } from './shared/FormScreen';
import { SeasonNotice } from './shared/SeasonNotice';

function PlaceLine(): ReactElement {
  const { units } = useDisplay();
  const { placeName, distanceKm } = useSavedPlace();
  const text =
    distanceKm === null
      ? translate('plantForm.manualPlace', { placeName })
      : translate('plantForm.devicePlace', {
          placeName,
          distance: formatDistance(distanceKm, units),
        });
  return <IconLine icon="location-outline" color="textSecondary" text={text} />;
}

export function AddPlantScreen({ navigation }: ScreenProps<'AddPlant'>): ReactElement {
  const { addPlant } = useActions();
  const { today } = useDisplay();
  const { details, preset, suggestedPresets, hasChanges, changeName, changeFields, selectPreset } =
    useNewPlantDraft();
  const [reachedDay, setReachedDay] = useState(1);
  const form = useFormLifecycle(hasChanges, () => navigation.popTo('Today'));

  async function handleSave(): Promise<void> {
    if (validateText(details.name, PLANT_NAME_RULE)) return form.rejectSubmission();
    if (await form.submitForm(() => addPlant(details, reachedDay))) {
      showSuccessToast(translate('plantForm.added', { name: details.name.trim() }));
    }
  }

  function handleSelectPreset(nextPreset: PlantPreset): void {
    Keyboard.dismiss();
    selectPreset(nextPreset);
  }

  const moveAdvice = (
    <>
      {preset?.kind === 'houseplant' && endsOutdoors(details.moveType) && (
        <Banner
          tone="primary"
          icon="home-outline"
          message={translate('plantForm.houseplantMessage')}
          actions={[
            {
              label: translate('plantForm.houseplantAction'),
              onPress: () => changeFields({ moveType: 'windowChange' }),
            },
          ]}
        />
      )}
      {hasChanges && details.startDate >= today && (
        <SeasonNotice plant={details} onUseDate={(startDate) => changeFields({ startDate })} />
      )}
    </>
  );

  return (
    <FormScreen
      title={translate('plantForm.addTitle')}
      form={form}
      saveLabel={translate('plantForm.save')}
      onSave={handleSave}
    >
      <PlaceLine />
      <PlantNameField name={details.name} wasSubmitted={form.wasSubmitted} onChange={changeName} />
      {suggestedPresets.length > 0 ? (
        <PresetStrip
          presets={suggestedPresets}
          selectedPreset={preset}
          onSelect={handleSelectPreset}
        />
      ) : (
        <Banner tone="primary" icon="leaf-outline" message={translate('plantForm.noPreset')} />
      )}
      <PlantFields
        details={details}
        onChange={changeFields}
        reachedDay={{ value: reachedDay, onChange: setReachedDay }}
        moveAdvice={moveAdvice}
      />
    </FormScreen>
  );
}
