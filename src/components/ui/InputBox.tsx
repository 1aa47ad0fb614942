import { type ReactElement, type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { textVariants } from '../../theme/typography';
import { createStylesHook, useTheme } from '../../theme/useTheme';

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  hasError?: boolean;
  accessory?: ReactNode;
}

export function InputBox({ label, hasError, accessory, ...inputProps }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline } = inputProps;

  return (
    <View
      style={[
        styles.box,
        multiline ? styles.multilineBox : styles.singleLineBox,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
      ]}
    >
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, multiline ? styles.multilineInput : styles.singleLineInput]}
        {...inputProps}
      />
      {accessory}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  singleLineBox: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  multilineBox: { alignItems: 'flex-end', paddingBottom: spacing.sm },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // The border of the box shows the focus.
  input: { color: colors.text, paddingHorizontal: 0, outlineWidth: 0, outlineStyle: 'solid' },
  singleLineInput: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: textVariants.caption.fontFamily,
    fontSize: textVariants.heading.fontSize,
  },
  multilineInput: {
    ...textVariants.body,
    alignSelf: 'stretch',
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
