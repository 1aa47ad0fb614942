import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { LocalDate } from '../../domain/dates';
import type { WeatherByDate } from '../../domain/types/weather';
import { formatDate } from '../../i18n/formatDates';
import { formatSourceLabel } from '../../i18n/formatWeatherSource';
import { translate } from '../../i18n/translate';
import { radius, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  dates: LocalDate[];
  selectedDate: LocalDate;
  weatherByDate: WeatherByDate;
  /** The dates with unsaved changes. Like entered dates, they carry a mark. */
  editedDates: LocalDate[];
  onSelect(date: LocalDate): void;
}

export function DateStrip({
  dates,
  selectedDate,
  weatherByDate,
  editedDates,
  onSelect,
}: Props): ReactElement {
  const styles = useStyles();

  function describeDate(date: LocalDate): string {
    const weather = weatherByDate[date];
    const savedSource = weather ? formatSourceLabel(weather) : translate('plan.noForecast');
    const source = editedDates.includes(date) ? translate('weatherForm.unsaved') : savedSource;
    return `${formatDate(date, 'full')} · ${source}`;
  }

  return (
    <View style={styles.container}>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={translate('weatherForm.dates')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          const isEntered = weatherByDate[date]?.source === 'manual' || editedDates.includes(date);
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={describeDate(date)}
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              style={[styles.date, isSelected && styles.selectedDate]}
            >
              <AppText variant="caption" color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {formatDate(date, 'shortWeekday')}
              </AppText>
              <AppText variant="heading" color={isSelected ? 'onPrimary' : 'text'}>
                {formatDate(date, 'dayOfMonth')}
              </AppText>
              {isEntered && (
                <View style={styles.mark}>
                  <Icon name="pencil" size={10} />
                </View>
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {describeDate(selectedDate)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { gap: spacing.sm },
  strip: { marginHorizontal: -spacing.lg },
  content: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  date: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  selectedDate: { backgroundColor: colors.primary },
  mark: {
    position: 'absolute',
    top: -4,
    right: -3,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.primarySurface,
  },
  description: { marginLeft: spacing.xs },
}));
