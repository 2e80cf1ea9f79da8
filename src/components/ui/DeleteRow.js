import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A ListRow for a deletion. */
export function DeleteRow(props) {
  return (
    <ListRow
      titleColor="danger"
      leading={
        <View style={styles.icon}>
          <Icon name="trash-outline" color="danger" />
        </View>
      }
      trailing={null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  icon: { width: 32, alignItems: 'center' },
});
