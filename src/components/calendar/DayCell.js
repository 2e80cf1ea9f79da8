import { View } from 'react-native';

import { ABSENCE_LABELS } from '../../domain/absences';
import { getDayKind } from '../../domain/calendar';
import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { createThemedStyles, RADIUS, useTheme } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DAY_APPEARANCES, getDayFill } from './dayAppearance';

const RING_WIDTH = 2;

/** Seven columns cannot widen, so the text of a cell grows less; the day's sheet has it in full. */
const MAX_FONT_SCALES = { date: 1.4, hours: 1.15 };

function describeDay({ date, hours, absences }, kind, isToday) {
  const parts = [
    formatDate(date, 'EEEE, MMMM d'),
    isToday && 'today',
    hours > 0 && formatCount(hours, 'hour'),
    kind === 'short' && 'short day',
    ABSENCE_LABELS[kind]?.toLowerCase(),
    hours > 0 && absences.length > 0 && `${formatCount(absences.length, 'student')} off`,
  ];
  return parts.filter(Boolean).join(', ');
}

export function DayCell({ day, today, isInSchoolYear, onPress }) {
  const styles = useStyles();
  const { accents } = useTheme();
  const kind = getDayKind(day);
  const appearance = DAY_APPEARANCES[kind];
  const isToday = day.date === today;
  return (
    <Touchable
      aria-label={describeDay(day, kind, isToday)}
      disabled={!isInSchoolYear}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today]}
    >
      <View style={[styles.fill, appearance && getDayFill(appearance, accents)]}>
        <Text
          variant={day.date > today && !kind ? 'caption' : 'label'}
          color={day.date > today ? 'textMuted' : 'textSecondary'}
          accent={appearance?.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALES.date}
        >
          {formatDate(day.date, 'd')}
        </Text>
        <View style={styles.detail}>
          {appearance?.icon && <Icon name={appearance.icon} size={14} accent={appearance.accent} />}
          {day.hours > 0 && (
            <Text
              variant="small"
              accent={appearance.accent}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALES.hours}
            >
              {formatExactHours(day.hours)}
            </Text>
          )}
        </View>
        {day.hours > 0 && day.absences.length > 0 && <View style={styles.absenceDot} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  cell: { borderWidth: RING_WIDTH, borderColor: colors.transparent, borderRadius: RADIUS.control },
  today: { borderColor: accents.blue.mark },
  fill: {
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control - RING_WIDTH,
  },
  detail: { minHeight: 16, maxWidth: '100%', justifyContent: 'center' },
  absenceDot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: accents.violet.mark,
  },
}));
