import { ActivityIndicator, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { MAX_PHOTO_COUNT } from '../../domain/entries';
import { removeDraftPhoto } from '../../store/draftPhotoThunks';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET, useTheme } from '../../theme';
import { PhotoThumbnail } from '../photos/PhotoImage';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CameraDeniedDialog } from './CameraDeniedDialog';

const TILE_SIZE = 76;

function RemovablePhoto({ photo, number, onRemove }) {
  const styles = useStyles();
  return (
    <View>
      <PhotoThumbnail photo={photo} size={TILE_SIZE} label={`Photo ${number}`} />
      <Touchable
        aria-label={`Remove photo ${number}`}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeBadge}>
          <Icon name="close" size={14} color="onSolid" />
        </View>
      </Touchable>
    </View>
  );
}

function AddTile({ icon, label, accessibleLabel, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibleLabel} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} />
      <Text variant="small" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

function ProgressTile({ progress }) {
  const styles = useStyles();
  const { accents } = useTheme();
  const position = `${progress.index + 1} of ${progress.count}`;
  return (
    <View accessible role="progressbar" aria-label={`Adding photo ${position}`} style={styles.tile}>
      <ActivityIndicator aria-hidden color={accents.blue.mark} />
      <Text variant="small" color="textSecondary">
        {position}
      </Text>
    </View>
  );
}

export function PhotoField({ draft, picker }) {
  const dispatch = useDispatch();
  const { photos } = draft.values;
  const canAddPhoto = photos.length < MAX_PHOTO_COUNT && !picker.progress;
  return (
    <Field label="Work samples" detail={`${photos.length} of ${MAX_PHOTO_COUNT}`}>
      <Row wrap>
        {photos.map((photo, index) => (
          <RemovablePhoto
            key={photo.id}
            photo={photo}
            number={index + 1}
            onRemove={() => dispatch(removeDraftPhoto(draft.id, photo))}
          />
        ))}
        {picker.progress && <ProgressTile progress={picker.progress} />}
        {canAddPhoto && (
          <>
            <AddTile
              icon="camera-outline"
              label="Camera"
              accessibleLabel="Take a photo with the camera"
              onPress={picker.takePhoto}
            />
            <AddTile
              icon="images-outline"
              label="Library"
              accessibleLabel="Choose from library"
              onPress={picker.pickFromLibrary}
            />
          </>
        )}
      </Row>
      {picker.isCameraDenied && (
        <CameraDeniedDialog
          onPickFromLibrary={picker.pickFromLibrary}
          onClose={picker.dismissCameraDenied}
        />
      )}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.decoration,
    backgroundColor: colors.surface,
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeBadge: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.toast,
  },
}));
