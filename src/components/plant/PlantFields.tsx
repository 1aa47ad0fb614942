import type { ReactElement, ReactNode } from 'react';
import { PATHS } from '../../domain/paths';
import { getMaxReachedDay } from '../../domain/plantLifecycle';
import {
  FROST_SENSITIVITIES,
  LIGHT_TOLERANCES,
  MOVE_TYPES,
  ORIGINS,
  type PlantDetails,
} from '../../domain/types/plant';
import { BRING_IN_THRESHOLDS_C } from '../../domain/weatherRules';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatTemperature } from '../../i18n/formatUnits';
import { translate } from '../../i18n/translate';
import { DateTimeRow } from '../ui/DateTimeRow';
import { PickerRow } from '../ui/PickerRow';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { useDisclosureGroup } from '../ui/useDisclosureGroup';

interface Props {
  details: PlantDetails;
  onChange(changes: Partial<PlantDetails>): void;
  /** Offered for a new plant whose startDate is in the past. */
  reachedDay?: { value: number; onChange(day: number): void };
  /** Shown under the move rows. */
  moveAdvice?: ReactNode;
}

/** Every field of the plant form except the name. */
export function PlantFields({ details, onChange, reachedDay, moveAdvice }: Props): ReactElement {
  const { today, units } = useDisplay();
  const getDisclosure = useDisclosureGroup();
  const maxReachedDay = getMaxReachedDay(details, today);
  const temperature = formatTemperature(BRING_IN_THRESHOLDS_C[details.frostSensitivity], units);

  return (
    <>
      <Section title={translate('plantForm.moveSection')}>
        <RowGroup>
          <PickerRow
            icon="swap-horizontal-outline"
            title={translate('plantForm.moveType')}
            subtitle={translate(`moveType.${details.moveType}.hint`, {
              count: PATHS[details.moveType].length,
            })}
            value={details.moveType}
            options={MOVE_TYPES}
            getLabel={(moveType) => translate(`moveType.${moveType}.label`)}
            onChange={(moveType) => onChange({ moveType })}
            {...getDisclosure('moveType')}
          />
          <DateTimeRow
            icon="calendar-outline"
            title={translate('plantForm.startDate')}
            mode="date"
            value={details.startDate}
            onChange={(startDate) => onChange({ startDate })}
            {...getDisclosure('startDate')}
          />
          {reachedDay && maxReachedDay > 1 && (
            <PickerRow
              icon="footsteps-outline"
              title={translate('plantForm.reachedDay')}
              subtitle={translate('plantForm.reachedDayHint')}
              value={String(Math.min(reachedDay.value, maxReachedDay))}
              options={Array.from({ length: maxReachedDay }, (_, index) => String(index + 1))}
              getLabel={(day) => translate('move.day', { day })}
              onChange={(day) => reachedDay.onChange(Number(day))}
              {...getDisclosure('reachedDay')}
            />
          )}
        </RowGroup>
        {moveAdvice}
      </Section>
      <Section title={translate('plantForm.aboutSection')}>
        <RowGroup>
          <PickerRow
            icon="home-outline"
            title={translate('plantForm.origin')}
            subtitle={translate(`origin.${details.origin}.hint`)}
            value={details.origin}
            options={ORIGINS}
            getLabel={(origin) => translate(`origin.${origin}.label`)}
            onChange={(origin) => onChange({ origin })}
            {...getDisclosure('origin')}
          />
          <PickerRow
            icon="sunny-outline"
            title={translate('plantForm.lightTolerance')}
            subtitle={translate(`lightTolerance.${details.lightTolerance}.hint`)}
            value={details.lightTolerance}
            options={LIGHT_TOLERANCES}
            getLabel={(lightTolerance) => translate(`lightTolerance.${lightTolerance}.label`)}
            onChange={(lightTolerance) => onChange({ lightTolerance })}
            {...getDisclosure('lightTolerance')}
          />
          <PickerRow
            icon="snow-outline"
            title={translate('plantForm.frostSensitivity')}
            subtitle={translate('frostSensitivity.hint', { temperature })}
            value={details.frostSensitivity}
            options={FROST_SENSITIVITIES}
            getLabel={(frostSensitivity) => translate(`frostSensitivity.${frostSensitivity}.label`)}
            onChange={(frostSensitivity) => onChange({ frostSensitivity })}
            {...getDisclosure('frostSensitivity')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
