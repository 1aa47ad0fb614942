import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HistoryPlaceholder } from '../../components/history/HistoryPlaceholder';
import { HistoryRow } from '../../components/history/HistoryRow';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { usePlantHistory } from '../../hooks/usePlantHistory';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';
import { useAppNavigation } from '../routes';

const PREVIEW_ROW_COUNT = 4;
const HISTORY_LISTS = ['leafLogs', 'notes', 'stageEvents'] as const;

interface Props {
  plantId: string;
}

/** The latest rows of the leaf log, the notes and the stage history. */
export function HistorySections({ plantId }: Props): ReactElement | ReactElement[] {
  const navigation = useAppNavigation();
  // The extra row shows whether a list continues.
  const { value: history, status, retry } = usePlantHistory(plantId, PREVIEW_ROW_COUNT + 1);
  if (!history) return <HistoryPlaceholder hasFailed={status === 'failed'} onRetry={retry} />;

  return HISTORY_LISTS.map((list) => {
    const items = history[list].slice(0, PREVIEW_ROW_COUNT);
    return (
      <Section key={list} title={translate(`history.${list}.title`)}>
        <Card>
          {items.length === 0 && (
            <AppText color="textSecondary" style={styles.emptyText}>
              {translate(`history.${list}.empty`)}
            </AppText>
          )}
          {items.map((item, index) => (
            <HistoryRow
              key={item.id}
              item={item}
              index={index}
              itemCount={items.length}
              onEditNote={(note) => navigation.navigate('Note', { plantId, note })}
            />
          ))}
          {history[list].length > PREVIEW_ROW_COUNT && (
            <Button
              variant="text"
              label={translate(`history.${list}.showAll`)}
              onPress={() => navigation.navigate('PlantHistory', { plantId, list })}
            />
          )}
        </Card>
      </Section>
    );
  });
}

const styles = StyleSheet.create({
  emptyText: { padding: spacing.lg },
});
