import { makeStyles } from '@rneui/themed';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { Icon } from '@/components/display/Icon';
import { Row } from '@/components/layout/Flex';
import { MIN_TOUCH_SIZE, radius, spacing, typography, usePalette } from '@/design-system';

const MAX_TEXT_LENGTH = 80;

export function SearchInput({ value, onChange }: { value: string; onChange(text: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <Row gap="sm" style={styles.box}>
      <Icon name="search-outline" size={18} color="secondaryText" />
      <TextInput
        ref={inputRef}
        aria-label={t('search.inputLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('search.clear')} variant="plain" onPress={clearText} />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  box: { paddingLeft: spacing.md, borderRadius: radius.pill, backgroundColor: palette.inset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
  },
}));
