import { FlashList } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { formatRelativeDate } from '../../domain/dates';
import { buildLogItems } from '../../domain/entryLog';
import { formatExactHours } from '../../domain/hours';
import { useToday } from '../../hooks/useToday';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { EntryRow } from '../entries/EntryRow';
import { FLOATING_BUTTON_CLEARANCE } from '../ui/FloatingButton';
import { SectionHeader } from '../ui/Section';

// Anchoring would keep a newly logged day out of sight, above the top of the list.
const NO_SCROLL_ANCHORING = { disabled: true };

function DayHeader({ date, hours }) {
  const styles = useStyles();
  const today = useToday();
  return (
    <SectionHeader
      title={formatRelativeDate(date, today)}
      detail={`${formatExactHours(hours)} h`}
      style={styles.dayHeader}
    />
  );
}

/** Each row draws its own part of the day's card, as rows are recycled one by one. */
const CardRow = memo(function CardRow({ entry, isFirst, isLast, showsLocation }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <EntryRow entry={entry} context={entry.student.name} showsLocation={showsLocation} />
    </View>
  );
});

function renderItem({ item, extraData: showsLocation }) {
  if (item.type === 'day') return <DayHeader date={item.date} hours={item.hours} />;
  const { entry, isFirst, isLast } = item;
  return <CardRow entry={entry} isFirst={isFirst} isLast={isLast} showsLocation={showsLocation} />;
}

/** Lists the entries of pages by day, and returns to the top when filterKey changes. */
export function LogList({ pages, filterKey, showsLocation, onEndReached }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const items = useMemo(() => buildLogItems(pages.flatMap((page) => page.entries)), [pages]);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      role="group"
      aria-label="Lessons"
      data={items}
      extraData={showsLocation}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  dayHeader: { paddingVertical: SPACING.sm },
  row: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
