import type { ReactElement } from 'react';
import type { WeatherDay } from '../../domain/types/weather';
import {
  formatTemperatureText,
  type ParsedWeatherForm,
  SKIES,
  type WeatherForm,
  WINDS,
} from '../../domain/weatherForm';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDate } from '../../i18n/formatDates';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { Checkbox } from '../ui/Checkbox';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TemperatureField } from './TemperatureField';

interface Props {
  form: WeatherForm;
  parsedForm: ParsedWeatherForm;
  /** The provider's weather for form.date. */
  providedDay: WeatherDay | undefined;
  onChange(changes: Partial<WeatherForm>): void;
}

export function WeatherFields({ form, parsedForm, providedDay, onChange }: Props): ReactElement {
  const { today, units } = useDisplay();
  const dateKind = form.date === today ? 'today' : 'later';
  const weekday = formatDate(form.date, 'shortWeekday');

  function formatBaseline(field: 'lowC' | 'highC'): string {
    if (!providedDay) {
      return translate('weatherForm.baseline.none', {
        unitSymbol: translate(`format.unitSymbol.${units}`),
      });
    }
    const source = providedDay.source === 'typical' ? 'typical' : 'forecast';
    return translate(`weatherForm.baseline.${source}`, {
      temperature: formatTemperature(providedDay[field], units),
    });
  }

  return (
    <>
      <TemperatureField
        label={translate(`weatherForm.${dateKind}Low`, { weekday })}
        hint={formatBaseline('lowC')}
        text={form.lowText}
        error={parsedForm.lowError}
        onChange={(lowText) => onChange({ lowText, isLowConfirmed: true })}
      >
        {providedDay?.source === 'typical' && (
          <Checkbox
            label={translate('weatherForm.confirmLow')}
            isChecked={form.isLowConfirmed}
            onChange={(isLowConfirmed) =>
              onChange({
                isLowConfirmed,
                lowText: isLowConfirmed
                  ? form.lowText
                  : formatTemperatureText(providedDay.lowC, units, false),
              })
            }
          />
        )}
      </TemperatureField>
      <TemperatureField
        label={translate(`weatherForm.${dateKind}High`, { weekday })}
        hint={formatBaseline('highC')}
        text={form.highText}
        error={parsedForm.highError}
        onChange={(highText) => onChange({ highText, isHighConfirmed: true })}
      />
      <Section title={translate('weatherForm.sky.title')}>
        <SegmentedControl
          label={translate('weatherForm.sky.title')}
          value={form.sky}
          options={SKIES}
          getLabel={(sky) => translate(`weatherForm.sky.${sky}`)}
          onChange={(sky) => onChange({ sky })}
        />
      </Section>
      <Section title={translate('weatherForm.wind.title')}>
        <SegmentedControl
          label={translate('weatherForm.wind.title')}
          value={form.wind}
          options={WINDS}
          getLabel={(wind) => translate(`weatherForm.wind.${wind}`)}
          onChange={(wind) => onChange({ wind })}
        />
      </Section>
    </>
  );
}
