import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';

interface Props {
  overline?: string;
  title: string;
  message: string;
}

export function HeroHeading({ overline, title, message }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      {overline !== undefined && (
        <AppText variant="overline" color="textSecondary" isCentered>
          {overline}
        </AppText>
      )}
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
