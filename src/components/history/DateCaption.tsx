import type { ReactElement } from 'react';
import type { LocalDate } from '../../domain/dates';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatRelativeDate } from '../../i18n/formatDates';
import { AppText } from '../ui/AppText';

interface Props {
  date: LocalDate;
}

export function DateCaption({ date }: Props): ReactElement {
  const { today } = useDisplay();
  return (
    <AppText variant="caption" color="textSecondary">
      {formatRelativeDate(date, today)}
    </AppText>
  );
}
