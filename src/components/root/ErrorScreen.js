import { StyleSheet } from 'react-native';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const DEFAULT_HINT =
  'Your records haven’t been changed. Try again. If this keeps happening, free some storage and restart your phone.';

/** Shown for a failed launch and for an error thrown while rendering. */
export function ErrorScreen({ error, retry }) {
  return (
    <Screen
      header={null}
      contentStyle={styles.content}
      footer={<Button label="Retry" icon="refresh" onPress={retry} />}
    >
      <EmptyState
        icon="alert-circle"
        accent="red"
        title="Hearthbook ran into a problem"
        hint={error.userMessage ?? DEFAULT_HINT}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
