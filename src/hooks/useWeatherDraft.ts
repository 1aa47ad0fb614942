import { useState } from 'react';
import { listDates, type LocalDate } from '../domain/dates';
import { PLAN_DAY_COUNT } from '../domain/paths';
import { previewWeatherEffect, type WeatherEffect } from '../domain/previewWeatherEffect';
import type { WeatherEntry } from '../domain/types/weather';
import {
  createWeatherForm,
  type ParsedWeatherForm,
  parseWeatherForm,
  type WeatherForm,
} from '../domain/weatherForm';
import { usePlanner, useServices } from './usePlanner';

interface WeatherDraft {
  dates: LocalDate[];
  editedDates: LocalDate[];
  /** The form of the selected date. */
  form: WeatherForm;
  parsedForm: ParsedWeatherForm;
  /** Null while the selected date has an error. */
  effect: WeatherEffect | null;
  /** The first date to save that has an error. */
  invalidDate: LocalDate | undefined;
  selectDate(date: LocalDate): void;
  changeForm(changes: Partial<WeatherForm>): void;
  resetForm(): void;
  buildEntries(): WeatherEntry[];
}

/** Holds the unsaved changes of each date, so that switching dates loses nothing. */
export function useWeatherDraft(): WeatherDraft {
  const garden = usePlanner((state) => state.garden);
  const { clock } = useServices();
  const [tappedDate, selectDate] = useState(garden.today);
  const [storedForms, setStoredForms] = useState<WeatherForm[]>([]);

  // The dates follow today, because the screen can stay open overnight.
  const dates = listDates(garden.today, PLAN_DAY_COUNT);
  const selectedDate = dates.includes(tappedDate) ? tappedDate : garden.today;
  const editedForms = storedForms.filter(
    (storedForm) => dates.includes(storedForm.date) || parseForm(storedForm).entry
  );
  const otherForms = editedForms.filter(({ date }) => date !== selectedDate);
  const form =
    editedForms.find(({ date }) => date === selectedDate) ??
    createWeatherForm(garden, selectedDate);
  const formsToSave = editedForms.length > 0 ? editedForms : [form];

  function parseForm(weatherForm: WeatherForm): ParsedWeatherForm {
    return parseWeatherForm(weatherForm, garden, clock.getNow());
  }

  function buildEntries(): WeatherEntry[] {
    return formsToSave.flatMap((formToSave) => parseForm(formToSave).entry ?? []);
  }

  const parsedForm = parseForm(form);
  return {
    dates,
    editedDates: editedForms.map(({ date }) => date),
    form,
    parsedForm,
    effect:
      parsedForm.entry &&
      previewWeatherEffect(garden, buildEntries(), selectedDate, clock.getNow()),
    invalidDate: formsToSave.find((formToSave) => !parseForm(formToSave).entry)?.date,
    selectDate,
    changeForm: (changes) => setStoredForms([...otherForms, { ...form, ...changes }]),
    resetForm: () => setStoredForms(otherForms),
    buildEntries,
  };
}
