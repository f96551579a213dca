import { makeStyles } from '@rneui/themed';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  CONTROL_HEIGHT,
  fontFamilies,
  radius,
  spacing,
  typography,
  usePalette,
} from '@/design-system';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from '../layout/Flex';
import { Sheet } from '../overlays/Sheet';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface SelectOption {
  value: string;
  label: string;
}

interface SelectFieldProps<TInput extends FieldValues, TOption> extends FieldProps<TInput> {
  options: TOption[];
  placeholder?: string;
  /** Content at the right of an option, such as a status badge. */
  renderTrailing?(option: TOption): ReactNode;
  onSelect?(option: TOption): void;
}

export function SelectField<TInput extends FieldValues, TOption extends SelectOption>(
  props: SelectFieldProps<TInput, TOption>,
) {
  const { form, name, label, hint, options, renderTrailing, onSelect } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dropdownRef = useRef<IDropdownRef>(null);
  const { value, error, onChange } = useField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const [isVoiceOverSheetOpen, setIsVoiceOverSheetOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused: isOpen, hasError: Boolean(error) });
  const placeholder = props.placeholder ?? t('forms.choose');
  const selectedLabel = options.find((option) => option.value === value)?.label ?? placeholder;
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectOption(option: TOption) {
    setIsVoiceOverSheetOpen(false);
    onChange(option.value);
    onSelect?.(option);
  }

  function renderOption(option: TOption) {
    return (
      <Row style={styles.option}>
        <Text fill>{option.label}</Text>
        {renderTrailing?.(option)}
      </Row>
    );
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {/* Dropdown's own touch target has no role and is smaller than the box. */}
      <Touchable
        aria-label={`${label}: ${selectedLabel}`}
        onPress={() => dropdownRef.current?.open()}
        onAccessibilityTap={() => setIsVoiceOverSheetOpen(true)}
      >
        <Dropdown
          ref={dropdownRef}
          mode="modal"
          data={options}
          value={value}
          labelField="label"
          valueField="value"
          accessibilityLabel={label}
          placeholder={placeholder}
          search={isSearchable}
          // Without this handler, Dropdown drops its search filter whenever `options` changes.
          onChangeText={() => undefined}
          searchPlaceholder={t('common.search')}
          searchPlaceholderTextColor={palette.placeholderText}
          autoScroll={false}
          onFocus={() => {
            Keyboard.dismiss();
            setIsOpen(true);
          }}
          onBlur={() => setIsOpen(false)}
          onChange={selectOption}
          renderRightIcon={() => <Icon name="chevron-down" size={18} color="secondaryText" />}
          renderItem={renderOption}
          flatListProps={{
            ListEmptyComponent: (
              <Row style={styles.option}>
                <Text color="secondaryText">{t('forms.noOptions')}</Text>
              </Row>
            ),
          }}
          fontFamily={fontFamilies.regular}
          activeColor={palette.infoSurface}
          backgroundColor={palette.backdrop}
          style={boxStyle}
          // A centred list would put its search results behind the keyboard.
          containerStyle={[
            styles.list,
            isSearchable && { marginTop: insets.top, marginBottom: 'auto' },
          ]}
          selectedTextProps={{ numberOfLines: 1 }}
          selectedTextStyle={styles.selectedText}
          placeholderStyle={styles.placeholder}
          inputSearchStyle={styles.searchInput}
        />
      </Touchable>
      {/* VoiceOver reads Dropdown's whole modal as one element, and cannot reach its options. */}
      {isVoiceOverSheetOpen && (
        <Sheet title={label} onClose={() => setIsVoiceOverSheetOpen(false)}>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => selectOption(option)}
            >
              {renderOption(option)}
            </Touchable>
          ))}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  list: {
    width: 300,
    maxHeight: 420,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  option: { minHeight: CONTROL_HEIGHT, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  selectedText: { fontSize: typography.body.fontSize, color: palette.text },
  placeholder: { fontSize: typography.body.fontSize, color: palette.placeholderText },
  searchInput: {
    fontSize: typography.body.fontSize,
    color: palette.text,
    borderRadius: radius.md,
    borderColor: palette.controlBorder,
  },
}));
