import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { textVariants } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';
import { DisclosureRow } from './DisclosureRow';
import { ListRow, type RowContent } from './ListRow';
import { RowValue } from './RowValue';
import type { Disclosure } from './useDisclosureGroup';

interface Props<Value> extends RowContent, Disclosure {
  value: Value;
  options: readonly Value[];
  getLabel(value: Value): string;
  onChange(value: Value): void;
}

/** On iOS the row opens an inline wheel. On Android the picker covers the row and opens a dialog. */
export function PickerRow<Value extends string>({
  value,
  options,
  getLabel,
  onChange,
  ...rowProps
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const isInline = Platform.OS === 'ios';
  const picker = (
    <Picker
      accessibilityLabel={`${rowProps.title}: ${getLabel(value)}`}
      prompt={rowProps.title}
      selectedValue={value}
      onValueChange={(nextValue) => onChange(nextValue)}
      itemStyle={styles.wheelItem}
      style={isInline ? undefined : [StyleSheet.absoluteFill, styles.dialogItem, styles.overlay]}
    >
      {options.map((option) => (
        <Picker.Item
          key={option}
          value={option}
          label={getLabel(option)}
          style={styles.dialogItem}
        />
      ))}
    </Picker>
  );

  if (isInline) {
    return (
      <DisclosureRow {...rowProps} valueText={getLabel(value)}>
        {picker}
      </DisclosureRow>
    );
  }
  return (
    <View>
      <View aria-hidden>
        <ListRow {...rowProps} accessory={<RowValue text={getLabel(value)} />} />
      </View>
      {picker}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  wheelItem: { color: colors.text, fontFamily: textVariants.caption.fontFamily },
  dialogItem: { color: colors.text, backgroundColor: colors.surface },
  // TalkBack skips a view whose opacity is 0.
  overlay: { ...textVariants.body, width: '100%', height: '100%', opacity: 0.001 },
}));
