import type { ReactElement } from 'react';
import { Banner } from '../../components/ui/Banner';
import type { LocalDate } from '../../domain/dates';
import type { SeasonTraits } from '../../domain/findSeasonAdvice';
import { useSeasonAdvice } from '../../hooks/useSeasonAdvice';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatSeasonAdvice } from '../../i18n/formatSeasonAdvice';
import { translate } from '../../i18n/translate';

interface Props {
  plant: SeasonTraits & { startDate: LocalDate };
  /** Adds a button that sets the start date to the usual one. */
  onUseDate?(date: LocalDate): void;
}

/** Says when the plant's path usually begins. Renders nothing in season. */
export function SeasonNotice({ plant, onUseDate }: Props): ReactElement | null {
  const { today } = useDisplay();
  const advice = useSeasonAdvice(plant);
  const message = formatSeasonAdvice(advice, today);
  if (message === null) return null;

  const actions =
    onUseDate && 'date' in advice && advice.date !== plant.startDate
      ? [
          {
            label: translate('season.useDate', { date: formatCalendarDate(advice.date, today) }),
            onPress: () => onUseDate(advice.date),
          },
        ]
      : [];
  return <Banner tone="sun" icon="calendar-outline" message={message} actions={actions} />;
}
