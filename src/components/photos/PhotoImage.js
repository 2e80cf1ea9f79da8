import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { createThemedStyles, SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MISSING_LABEL = 'Photo missing';

/**
 * Shows the image at a path relative to the documents directory, or a placeholder when it is
 * missing. With isLarge, the placeholder also has a caption.
 */
export function PhotoImage({ path, label = '', contentFit = 'cover', isLarge = false, style }) {
  const styles = useStyles();
  const { files } = useDevice();
  const [failedPath, setFailedPath] = useState(null);

  if (failedPath === path) {
    return (
      <View accessible role="img" aria-label={MISSING_LABEL} style={[styles.placeholder, style]}>
        <Icon name="image-outline" size={isLarge ? 32 : 20} color="textMuted" />
        {isLarge && (
          <Text variant="label" color="textSecondary" align="center">
            {MISSING_LABEL}
          </Text>
        )}
      </View>
    );
  }
  // Without a disk cache, deleting a photo leaves no copy behind.
  return (
    <Image
      source={{ uri: files.resolveDocument(path) }}
      accessibilityLabel={label}
      accessible={label !== ''}
      cachePolicy="memory"
      recyclingKey={path}
      contentFit={contentFit}
      onError={() => setFailedPath(path)}
      style={style}
    />
  );
}

export function PhotoThumbnail({ photo, size, label }) {
  const styles = useStyles();
  return (
    <PhotoImage
      path={photo.thumbnailUri}
      label={label}
      style={[
        styles.thumbnail,
        { width: size, height: size, borderRadius: Math.min(12, size / 4) },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surfaceMuted,
  },
  thumbnail: { borderWidth: 1, borderColor: colors.border },
}));
