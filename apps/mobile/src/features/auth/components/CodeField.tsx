import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { useInputBoxStyle } from '@/components/forms/FieldFrame';
import type { AppForm } from '@/components/forms/useAppForm';
import { useField } from '@/components/forms/useField';
import { Column, Row } from '@/components/layout/Flex';
import { normalizeDigits } from '@/utils/text';

export const CODE_LENGTH = 6;

/** Six digit boxes drawn under one transparent input, so that paste and autofill work. */
export function CodeField({ form }: { form: AppForm<{ code: string }> }) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(form, 'code');

  function handleChangeText(text: string) {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      void form.submitForm();
    }
  }

  return (
    <Column gap="sm">
      <Row gap="sm">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <DigitBox
            key={index}
            digit={value[index]}
            isFocused={index === value.length}
            hasError={Boolean(error)}
          />
        ))}
        <TextInput
          aria-label={t('auth.code')}
          value={value}
          onChangeText={handleChangeText}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </Row>
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </Column>
  );
}

function DigitBox({
  digit,
  ...state
}: {
  digit: string | undefined;
  isFocused: boolean;
  hasError: boolean;
}) {
  return (
    <View style={[useInputBoxStyle(state), styles.digitBox]} aria-hidden>
      <Text variant="title">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  digitBox: {
    flex: 1,
    minHeight: 56,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
