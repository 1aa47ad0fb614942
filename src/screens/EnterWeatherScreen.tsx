import type { ReactElement } from 'react';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { showSuccessToast } from '../components/ui/toasts';
import { WeatherEffectBanner } from '../components/weather/WeatherEffectBanner';
import { DateStrip } from '../components/weather/DateStrip';
import { WeatherFields } from '../components/weather/WeatherFields';
import { useFormLifecycle } from '../hooks/useFormLifecycle';
import { useActions, usePlanner } from '../hooks/usePlanner';
import { useWeatherDraft } from '../hooks/useWeatherDraft';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';
import { FormScreen } from './shared/FormScreen';

export function EnterWeatherScreen({ navigation }: ScreenProps<'EnterWeather'>): ReactElement {
  const { saveWeatherEntries, clearWeatherEntry } = useActions();
  const { forecastDays, weatherByDate } = usePlanner((state) => state.garden);
  const draft = useWeatherDraft();
  const form = useFormLifecycle(draft.editedDates.length > 0, navigation.goBack);
  const { date } = draft.form;
  const providedDay = forecastDays.find((day) => day.date === date);
  const canClear = weatherByDate[date]?.source === 'manual' || draft.editedDates.includes(date);

  async function handleSave(): Promise<void> {
    if (draft.invalidDate) {
      draft.selectDate(draft.invalidDate);
      form.rejectSubmission();
    } else if (await form.submitForm(() => saveWeatherEntries(draft.buildEntries()))) {
      showSuccessToast(translate('weatherForm.saved'));
    }
  }

  /** Leaves the screen, unless another date has unsaved changes. */
  async function handleClear(): Promise<void> {
    if (draft.editedDates.some((editedDate) => editedDate !== date)) {
      if (await clearWeatherEntry(date)) draft.resetForm();
    } else if (await form.submitForm(() => clearWeatherEntry(date))) {
      showSuccessToast(translate('weatherForm.cleared'));
    }
  }

  return (
    <FormScreen
      title={translate('weather.enter')}
      form={form}
      saveLabel={translate('weatherForm.save')}
      onSave={handleSave}
      secondaryButton={
        canClear && (
          <Button
            variant="text"
            label={translate(
              providedDay?.source === 'typical'
                ? 'weatherForm.clear'
                : 'weatherForm.clearToForecast'
            )}
            onPress={handleClear}
          />
        )
      }
    >
      <AppText color="textSecondary">{translate('weatherForm.intro')}</AppText>
      <DateStrip
        dates={draft.dates}
        selectedDate={date}
        weatherByDate={weatherByDate}
        editedDates={draft.editedDates}
        onSelect={draft.selectDate}
      />
      <WeatherFields
        form={draft.form}
        parsedForm={draft.parsedForm}
        providedDay={providedDay}
        onChange={draft.changeForm}
      />
      {draft.effect && <WeatherEffectBanner effect={draft.effect} />}
    </FormScreen>
  );
}
