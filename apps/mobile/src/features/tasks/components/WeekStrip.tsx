import { makeStyles } from '@rneui/themed';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/controls/IconButton';
import { LinkButton } from '@/components/controls/LinkButton';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Flex';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import { formatWithPattern } from '@/utils/dateFormat';
import { getToday, shiftDate } from '@/utils/dates';

const DAYS_PER_WEEK = 7;

interface DaySelectionProps {
  selectedDay: string;
  onSelect(day: string): void;
}

/** The Monday-to-Sunday week of `selectedDay`. */
export function WeekStrip({ selectedDay, onSelect }: DaySelectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = getToday();
  const monday = shiftDate(selectedDay, 1 - getISODay(parseISO(selectedDay)));
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDate(monday, index));

  return (
    <View>
      <Row gap="none" justify="space-between" style={styles.navigation}>
        <DateJumpButton selectedDay={selectedDay} onSelect={onSelect} />
        <Row gap="none">
          {selectedDay !== today && (
            <LinkButton label={t('common.today')} onPress={() => onSelect(today)} />
          )}
          <IconButton
            icon="chevron-back"
            variant="plain"
            label={t('tasks.previousWeek')}
            onPress={() => onSelect(shiftDate(selectedDay, -DAYS_PER_WEEK))}
          />
          <IconButton
            icon="chevron-forward"
            variant="plain"
            label={t('tasks.nextWeek')}
            onPress={() => onSelect(shiftDate(selectedDay, DAYS_PER_WEEK))}
          />
        </Row>
      </Row>
      <Row gap="none" role="radiogroup" style={styles.days}>
        {days.map((day) => (
          <DayButton key={day} day={day} selectedDay={selectedDay} onSelect={onSelect} />
        ))}
      </Row>
    </View>
  );
}

function DayButton({ day, selectedDay, onSelect }: DaySelectionProps & { day: string }) {
  const styles = useStyles();
  const isSelected = day === selectedDay;
  const isToday = day === getToday();
  const todayColor = isToday ? 'info' : undefined;
  const color = isSelected ? 'onPrimary' : todayColor;

  return (
    <Touchable
      role="radio"
      aria-label={formatWithPattern(day, 'EEEE d MMMM')}
      aria-checked={isSelected}
      onPress={() => onSelect(day)}
      style={styles.dayTarget}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <Text variant="caption" color={color ?? 'secondaryText'} numberOfLines={1}>
          {formatWithPattern(day, 'EEE')}
        </Text>
        <Text variant="heading" color={color}>
          {formatWithPattern(day, 'd')}
        </Text>
      </View>
    </Touchable>
  );
}

function DateJumpButton({ selectedDay, onSelect }: DaySelectionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const month = formatWithPattern(selectedDay, t('datePatterns.monthAndYear'));

  return (
    <>
      <Touchable
        aria-label={`${t('tasks.goToDate')}: ${month}`}
        onPress={() => setIsOpen(true)}
        style={styles.jumpButton}
      >
        <Icon name="calendar-outline" size={18} color="secondaryText" />
        <Text variant="bodyStrong">{month}</Text>
        <Icon name="chevron-down" size={14} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={t('tasks.goToDate')}
          mode="date"
          value={selectedDay}
          onConfirm={(day) => {
            setIsOpen(false);
            onSelect(day);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  navigation: { marginTop: -spacing.sm },
  jumpButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // Seven touch targets need most of the screen padding on a 320-point phone.
  days: { marginHorizontal: -spacing.md },
  dayTarget: { flex: 1, alignItems: 'center' },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: palette.surface,
  },
  today: { backgroundColor: palette.infoSurface },
  selectedDay: { backgroundColor: palette.primary },
}));
