import { makeStyles } from '@rneui/themed';
import { useState, type ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, spacing, typography, usePalette } from '@/design-system';
import { COUNTRY_CODE } from '@/utils/phone';

import { Text } from '../display/Text';
import { Row } from '../layout/Flex';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { useField, type FieldProps } from './useField';

// The input has no line height, so a prefix with one would sit on another baseline.
const PREFIX_STYLE = { lineHeight: undefined };

type InputOptions = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'inputMode'
  | 'keyboardType'
  | 'multiline'
  | 'placeholder'
>;

interface TextFieldProps<TInput extends FieldValues> extends FieldProps<TInput>, InputOptions {
  /** The field that the keyboard's next key focuses. Without it, the key is "done". */
  nextField?: FieldPath<TInput>;
  /** Runs on the done key, which otherwise only hides the keyboard. */
  onDone?(): void;
  prefix?: string;
  trailing?: ReactNode;
  isLarge?: boolean;
  /** Gives a multiline field room for a whole message. */
  isTall?: boolean;
}

export function TextField<TInput extends FieldValues>(props: TextFieldProps<TInput>) {
  const {
    form,
    name,
    label,
    hint,
    nextField,
    onDone,
    prefix,
    trailing,
    isLarge,
    isTall,
    ...inputOptions
  } = props;
  const styles = useStyles();
  const palette = usePalette();
  const { ref: setInputRef, value, error, onChange } = useField(form, name);
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(error) });
  const variant = isLarge ? 'display' : 'body';
  const { fontFamily, fontSize } = typography[variant];
  const returnKeyProps: TextInputProps = nextField
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: 'done', onSubmitEditing: onDone };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Row gap="xs" style={boxStyle}>
        {prefix ? (
          <Text
            variant={variant}
            color={isLarge ? 'text' : 'secondaryText'}
            style={PREFIX_STYLE}
            aria-hidden
          >
            {prefix}
          </Text>
        ) : null}
        <TextInput
          ref={setInputRef}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={palette.placeholderText}
          style={[
            styles.input,
            { fontFamily, fontSize },
            inputOptions.multiline && styles.multiline,
            isTall && styles.tall,
          ]}
          {...(inputOptions.multiline ? {} : returnKeyProps)}
          {...inputOptions}
        />
        {trailing}
      </Row>
    </FieldFrame>
  );
}

export function AmountField<TInput extends FieldValues>(props: TextFieldProps<TInput>) {
  return <TextField prefix="₹" inputMode="decimal" {...props} />;
}

export function PhoneField<TInput extends FieldValues>(props: TextFieldProps<TInput>) {
  return <TextField prefix={COUNTRY_CODE} inputMode="tel" autoComplete="off" {...props} />;
}

export function EmailField<TInput extends FieldValues>(props: TextFieldProps<TInput>) {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

const useStyles = makeStyles(({ palette }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: palette.text,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  tall: { minHeight: 268 },
}));
