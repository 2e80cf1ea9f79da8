import { View } from 'react-native';

import { createThemedStyles, SPACING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'log', title: 'Log', icon: 'list' },
  { name: 'calendar', title: 'Calendar', icon: 'calendar' },
  { name: 'reports', title: 'Reports', icon: 'document-text' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'link' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
}));
