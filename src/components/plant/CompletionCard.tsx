import type { ReactElement, ReactNode } from 'react';
import type { LocalDate } from '../../domain/dates';
import type { PlantState } from '../../domain/types/garden';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatCalendarDate } from '../../i18n/formatDates';
import { formatReason } from '../../i18n/formatReason';
import { translate } from '../../i18n/translate';
import { GardenScene } from '../illustrations/GardenScene';
import { getAdviceBadges } from '../move/moveBadges';
import { AppText } from '../ui/AppText';
import { BadgeList } from '../ui/BadgeList';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

interface Props {
  state: PlantState;
  completedDate: LocalDate;
  /** The buttons for the last move, shown on the date of that move. */
  children: ReactNode;
}

export function CompletionCard({ state, completedDate, children }: Props): ReactElement {
  const { today, units } = useDisplay();
  const { plant, move } = state;
  return (
    <Card>
      <GardenScene illustrations={[plant.illustration]} height={190} />
      <EmptyState
        title={translate(`completion.title.${plant.moveType}`)}
        message={translate('completion.message', {
          name: plant.name,
          date: formatCalendarDate(completedDate, today),
        })}
      >
        {move && (
          <>
            <BadgeList badges={getAdviceBadges(move, plant.moveType)} isCentered />
            <AppText color="textSecondary" isCentered>
              {formatReason(move, plant.moveType, units)}
            </AppText>
            {children}
          </>
        )}
      </EmptyState>
    </Card>
  );
}
