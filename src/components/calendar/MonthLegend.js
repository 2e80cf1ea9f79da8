import { View } from 'react-native';

import { ABSENCE_LABELS } from '../../domain/absences';
import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { DAY_APPEARANCES, getDayFill } from './dayAppearance';

function LegendItem({ label, children }) {
  return (
    <Row gap="xs">
      {children}
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

function DaySwatch({ kind }) {
  const styles = useStyles();
  const { accents } = useTheme();
  const appearance = DAY_APPEARANCES[kind];
  return (
    <View style={[styles.swatch, getDayFill(appearance, accents)]}>
      {appearance.icon && <Icon name={appearance.icon} size={12} accent={appearance.accent} />}
    </View>
  );
}

export function MonthLegend({ view, days }) {
  const styles = useStyles();
  const minimumDayHours = view.studentProgresses
    .map(({ requirement }) => requirement.minimumDayHours)
    .find((hours) => hours !== null);
  const hasPartialAbsence = days.some(({ hours, absences }) => hours > 0 && absences.length > 0);
  return (
    <Row wrap gap="md" style={styles.legend}>
      <LegendItem label="School day">
        <DaySwatch kind="full" />
      </LegendItem>
      {minimumDayHours && (
        <LegendItem label={`${view.student ? 'Under' : 'Someone under'} ${minimumDayHours} h`}>
          <DaySwatch kind="short" />
        </LegendItem>
      )}
      {Object.entries(ABSENCE_LABELS).map(([reason, label]) => (
        <LegendItem key={reason} label={label}>
          <DaySwatch kind={reason} />
        </LegendItem>
      ))}
      {hasPartialAbsence && (
        <LegendItem label="Someone off">
          <View style={styles.absenceDot} />
        </LegendItem>
      )}
      <LegendItem label="Today">
        <View style={[styles.swatch, styles.today]} />
      </LegendItem>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  legend: {
    rowGap: SPACING.sm,
    marginHorizontal: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  swatch: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
  },
  today: { borderWidth: 2, borderColor: accents.blue.mark },
  absenceDot: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: accents.violet.mark,
  },
}));
