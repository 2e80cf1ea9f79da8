import { useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING } from '../../theme';
import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { Row } from './Flex';
import { Text } from './Text';
import { useFocusedInputScrolling } from './useFocusedInputScrolling';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

function ScreenHeader({ title, leadingButton = 'back', onBack = goBack, actions }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.header, title && styles.headerBorder]}>
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={() => onBack()} />
      <View style={styles.fill}>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </Row>
  );
}

/**
 * A stack screen: a header, scrolling children, and a footer that stays above the keyboard. The
 * header takes title, leadingButton ('back' or 'close'), onBack and actions, or is replaced by header.
 */
export function Screen({ header, footer, scrollRef, contentStyle, children, ...headerProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const defaultScrollRef = useRef(null);
  const scrollingProps = useFocusedInputScrolling(scrollRef ?? defaultScrollRef);
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SPACING.md) + SPACING.xs };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ paddingTop: insets.top }}>
        {header === undefined ? <ScreenHeader {...headerProps} /> : header}
      </View>
      <ScrollView
        ref={scrollRef ?? defaultScrollRef}
        {...scrollingProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding, contentStyle]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: { minHeight: 56, paddingLeft: 6, paddingRight: SPACING.sm },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
