import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { HistoryPlaceholder } from '../components/history/HistoryPlaceholder';
import { type HistoryItem, HistoryRow } from '../components/history/HistoryRow';
import { AppText } from '../components/ui/AppText';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useContentStyle } from '../components/ui/useContentStyle';
import { usePlantHistory } from '../hooks/usePlantHistory';
import { translate } from '../i18n/translate';
import type { ScreenProps } from './routes';

export function PlantHistoryScreen({
  navigation,
  route,
}: ScreenProps<'PlantHistory'>): ReactElement {
  const { plantId, list } = route.params;
  const contentStyle = useContentStyle();
  const { value: history, status, retry } = usePlantHistory(plantId);
  const items: HistoryItem[] = history?.[list] ?? [];

  return (
    <>
      <ScreenHeader title={translate(`history.${list}.title`)} onExit={navigation.goBack} />
      <FlatList
        data={items}
        keyExtractor={(item) => String(item.id)}
        renderItem={({ item, index }) => (
          <HistoryRow
            item={item}
            index={index}
            itemCount={items.length}
            onEditNote={(note) => navigation.navigate('Note', { plantId, note })}
          />
        )}
        ListEmptyComponent={
          history ? (
            <AppText color="textSecondary" isCentered>
              {translate(`history.${list}.empty`)}
            </AppText>
          ) : (
            <HistoryPlaceholder hasFailed={status === 'failed'} onRetry={retry} />
          )
        }
        contentContainerStyle={[contentStyle, styles.content]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
