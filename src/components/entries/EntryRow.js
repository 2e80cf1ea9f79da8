import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { formatExactHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { createThemedStyles, SPACING } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoImage';
import { SubjectIcon } from '../subjects/SubjectIcon';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AwayBadge } from './AwayBadge';

const NOTES_PREVIEW_LENGTH = 80;
const LARGE_FONT_SCALE = 1.3;

/** Shortens notes to one line, by code point so that no surrogate pair is split. */
function getNotesPreview(notes) {
  return Array.from(notes.replace(/\s+/g, ' ')).slice(0, NOTES_PREVIEW_LENGTH).join('');
}

/**
 * A lesson in a list, which opens Entry Detail. context, such as a name or a date, precedes the
 * notes. With showsLocation, a lesson away from home says so.
 */
export function EntryRow({ entry, context, showsLocation }) {
  const styles = useStyles();
  const subtitleLineCount = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 3 : 1;
  const { subject, photos } = entry;
  const notesPreview = getNotesPreview(entry.notes);
  const subtitle = [context, notesPreview].filter(Boolean).join(' · ');
  const isMarkedAway = showsLocation && entry.isAwayFromHome;
  const labelParts = [
    subject.name,
    subtitle,
    isMarkedAway && 'away from home',
    formatCount(entry.hours, 'hour'),
    photos.length > 0 && formatCount(photos.length, 'photo'),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => router.navigate(`/entries/${entry.id}`)}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      <SubjectIcon subject={subject} />
      <View style={styles.titles}>
        <Row wrap style={styles.title}>
          <Text variant="bodyStrong" style={styles.subjectName}>
            {subject.name}
          </Text>
          {isMarkedAway && <AwayBadge />}
        </Row>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {photos.length > 0 && <PhotoThumbnail photo={photos[0]} size={36} />}
      <Text
        variant="bodyStrong"
        align="right"
        maxFontSizeMultiplier={1.5}
        style={photos.length > 0 && styles.hoursBesidePhoto}
      >
        {formatExactHours(entry.hours)} h
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  titles: { flex: 1, gap: 2 },
  title: { rowGap: 2 },
  subjectName: { maxWidth: '100%' },
  // The width of "0.75 h", which lines up the thumbnails of adjacent rows.
  hoursBesidePhoto: { minWidth: 46, marginLeft: -SPACING.xs },
}));
