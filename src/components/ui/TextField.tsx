import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { countCharacters, type TextRule, validateText } from '../../domain/textInput';
import { translate } from '../../i18n/translate';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { InputBox } from './InputBox';
import { Section } from './Section';

interface Props extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  rule: TextRule;
  /** Shown while a required value is empty. Pass it only after an attempt to save. */
  emptyMessage?: string;
}

/** A labelled input with a counter. Over-long text gets a message and is never cut. */
export function TextField({ rule, emptyMessage, ...inputProps }: Props): ReactElement {
  const { maxLength } = rule;
  const length = countCharacters(inputProps.value);
  const error = validateText(inputProps.value, rule);
  const messages = {
    empty: emptyMessage,
    tooLong: translate('form.tooLong', { count: length - maxLength, maxLength }),
  };
  const errorMessage = error ? messages[error] : undefined;

  return (
    <Section title={inputProps.label}>
      <InputBox
        {...inputProps}
        hasError={errorMessage !== undefined}
        accessory={
          <AppText variant="caption" color={error === 'tooLong' ? 'danger' : 'textSecondary'}>
            {translate('form.counter', { length, maxLength })}
          </AppText>
        }
      />
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </Section>
  );
}
