import { router } from 'expo-router';

import { createThemedStyles, RADIUS } from '../../theme';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';

function openViewer({ entryId, id }) {
  router.navigate({ pathname: '/photos', params: { entryId, photoId: id } });
}

/** An entry's photos, two to a row; of an odd number, the first takes a whole row. */
export function PhotoGrid({ photos }) {
  const styles = useStyles();
  const isCountOdd = photos.length % 2 === 1;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`View photo ${index + 1} of ${photos.length}`}
          onPress={() => openViewer(photo)}
          style={[styles.tile, isCountOdd && index === 0 && styles.wideTile]}
        >
          <PhotoImage path={photo.fileUri} isLarge style={styles.image} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    height: 160,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  wideTile: { flexBasis: '100%', height: 220 },
  image: { flex: 1 },
}));
