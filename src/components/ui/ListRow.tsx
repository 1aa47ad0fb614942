import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing, wrappingItem } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

// Below this width, times the font scale, the accessory wraps under the text.
const MIN_TEXT_WIDTH = 88;

export interface RowContent {
  icon: IconName;
  title: string;
  subtitle?: string;
  iconColor?: ColorName;
  titleColor?: ColorName;
}

interface Props extends RowContent {
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  title,
  subtitle,
  iconColor,
  titleColor,
  accessory,
}: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  text: { ...wrappingItem, paddingVertical: spacing.xs },
});
