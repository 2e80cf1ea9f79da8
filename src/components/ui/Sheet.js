import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { IconButton } from './IconButton';
import { Backdrop, Overlay } from './Overlay';
import { Row } from './Flex';
import { Text } from './Text';
import { TextField } from './TextField';

const TALL_SNAP_POINTS = ['100%'];

/**
 * A bottom sheet, shown while mounted. It fits its content; isTall fixes it at full height, for
 * content that changes length while the parent types.
 */
export function Sheet({ title, isTall = false, onClose, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const topInset = insets.top + SPACING.xl;
  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop color={colors.backdrop} onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        enableDynamicSizing={!isTall}
        maxDynamicContentSize={height - topInset}
        topInset={topInset}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

/** A TextField that moves its sheet above the keyboard. */
export function SheetTextField(props) {
  return <TextField InputComponent={BottomSheetTextInput} {...props} />;
}

// The library's own background and handle announce themselves to screen readers as sliders.
function SheetBackground({ style }) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    backgroundColor: colors.page,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: 2,
    backgroundColor: colors.decoration,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { marginRight: -SPACING.sm, marginBottom: -SPACING.xs },
  title: { flex: 1 },
}));
