import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  text: string;
  color: ColorName;
  variant?: TextVariant;
}

export function IconLine({ icon, text, color, variant = 'caption' }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
