import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  background?: 'surface' | 'primarySurface' | 'primary';
}

export function IconButton({ icon, label, onPress, background = 'surface' }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={background === 'primary' ? 'onPrimary' : 'primary'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
