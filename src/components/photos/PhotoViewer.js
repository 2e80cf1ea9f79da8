import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

import { formatDate } from '../../domain/dates';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { goBack } from '../ui/navigation';
import { Text } from '../ui/Text';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 4;

function getPhotoLabel(index, photoCount) {
  return `Photo ${index + 1} of ${photoCount}`;
}

function ViewerHeader({ entry }) {
  const styles = useStyles();
  const textProps = { color: 'onSolid', numberOfLines: 1, maxFontSizeMultiplier: 1.5 };
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton icon="close" label="Close" color="onSolid" onPress={() => goBack()} />
      <View style={styles.fill}>
        <Text role="heading" variant="heading" {...textProps}>
          {entry.subject.name}
        </Text>
        <Text variant="caption" {...textProps}>
          {formatDate(entry.date)} · {entry.student.name}
        </Text>
      </View>
    </Row>
  );
}

/** Pages without a swipe, which a screen reader takes for its own navigation. */
function PagingControls({ index, photoCount, onChange }) {
  const styles = useStyles();
  return (
    <Row gap="xl" style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        color="onSolid"
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
        style={styles.pagingButton}
      />
      <Text variant="bodyStrong" color="onSolid">
        {index + 1} of {photoCount}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        color="onSolid"
        disabled={index === photoCount - 1}
        onPress={() => onChange(index + 1)}
        style={styles.pagingButton}
      />
    </Row>
  );
}

/** Shows an entry's photos on the whole screen: swipe to page, pinch or double-tap to zoom. */
export function PhotoViewer({ entry, initialIndex }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const galleryRef = useRef(null);
  const [gallerySize, setGallerySize] = useState(windowSize);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { photos } = entry;

  function showPhoto(index) {
    galleryRef.current.setIndex(index);
    AccessibilityInfo.announceForAccessibility(getPhotoLabel(index, photos.length));
  }

  // The gallery limits panning to the size of the rendered element, so it must be the photo's own.
  function renderPhoto(photo, index) {
    return (
      <View aria-hidden={index !== currentIndex}>
        <PhotoImage
          path={photo.fileUri}
          label={getPhotoLabel(index, photos.length)}
          isLarge
          style={fitContainer(photo.width / photo.height, gallerySize)}
        />
      </View>
    );
  }

  return (
    <View
      onAccessibilityEscape={() => goBack()}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <ViewerHeader entry={entry} />
      <View onLayout={(event) => setGallerySize(event.nativeEvent.layout)} style={styles.fill}>
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          windowSize={3}
          gap={SPACING.lg}
          maxScale={MAX_ZOOM_SCALE}
          onIndexChange={setCurrentIndex}
        />
      </View>
      {photos.length > 1 && (
        <PagingControls index={currentIndex} photoCount={photos.length} onChange={showPhoto} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.viewerBackground },
  fill: { flex: 1 },
  header: { minHeight: 56, paddingLeft: 6, paddingRight: SPACING.lg },
  controls: { justifyContent: 'center', padding: SPACING.md },
  pagingButton: { borderRadius: RADIUS.pill, backgroundColor: colors.onSolidOverlay },
}));
