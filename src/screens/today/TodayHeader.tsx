import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { IconButton } from '../../components/ui/IconButton';
import { useDisplay } from '../../i18n/DisplayContext';
import { formatDate } from '../../i18n/formatDates';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/metrics';

interface Props {
  onOpenSettings(): void;
  onAddPlant(): void;
}

export function TodayHeader({ onOpenSettings, onAddPlant }: Props): ReactElement {
  const { today } = useDisplay();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
          {translate('today.title')}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatDate(today, 'full')}
        </AppText>
      </View>
      <IconButton
        icon="settings-outline"
        label={translate('settings.title')}
        onPress={onOpenSettings}
      />
      <IconButton
        icon="add"
        background="primary"
        label={translate('today.addPlant')}
        onPress={onAddPlant}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
});
