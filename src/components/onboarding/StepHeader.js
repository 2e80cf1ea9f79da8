import { View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { createThemedStyles, RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

/** Also takes Android's Back button, which on the first step leaves the app as usual. */
function PreviousStepButton({ onPress }) {
  const styles = useStyles();
  useBackHandler(onPress);
  return <IconButton icon="chevron-back" label="Back" onPress={onPress} style={styles.back} />;
}

export function StepHeader({ stepIndex, stepCount, onBack }) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={styles.header}>
      {stepIndex > 0 && <PreviousStepButton onPress={onBack} />}
      <Row
        accessible
        role="progressbar"
        aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
        style={styles.segments}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reached]} />
        ))}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  header: { height: TOUCH_TARGET, marginTop: SPACING.xs, paddingHorizontal: SPACING.lg },
  back: { marginLeft: -SPACING.md },
  segments: { flex: 1 },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: accents.blue.soft },
  reached: { backgroundColor: accents.blue.mark },
}));
