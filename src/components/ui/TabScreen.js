import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, SPACING, TOUCH_TARGET } from '../../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Column, Row } from './Flex';
import { Text } from './Text';

/**
 * A tab: a title with an action beside it and a toolbar under it, then scrolling children. With
 * isScrollable false, children fill the rest of the screen and bring their own list.
 */
export function TabScreen({
  title,
  action,
  toolbar,
  footer,
  floatingButton,
  isScrollable = true,
  scrollRef,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Column gap="sm" style={styles.header}>
        <Row wrap style={styles.titleRow}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {action}
        </Row>
        {toolbar}
      </Column>
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          contentContainerStyle={[styles.content, floatingButton && styles.clearance]}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      {floatingButton}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  titleRow: { minHeight: TOUCH_TARGET, justifyContent: 'space-between' },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  clearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
