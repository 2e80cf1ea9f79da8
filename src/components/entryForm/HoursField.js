import { TextInput, View } from 'react-native';

import {
  MAX_ENTRY_HOURS,
  MIN_ENTRY_HOURS,
  parseDecimal,
  parseEntryHours,
  stepHours,
} from '../../domain/hours';
import { createThemedStyles, useTheme } from '../../theme';
import { TEXT_VARIANTS } from '../../theme/typography';
import { TimerButton } from '../timer/TimerButton';
import { Field, useFieldStyles } from '../ui/Field';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

const SHORTEST_LESSON_HINT = `The timer ran only a few minutes. ${MIN_ENTRY_HOURS} h is the shortest lesson.`;
const LONG_TIMER_ERROR = `The timer ran for more than ${MAX_ENTRY_HOURS} hours. Enter how long the lesson really took.`;

function getRoundingHint(text) {
  const { hours } = parseEntryHours(text);
  const isRounded = hours !== undefined && hours !== parseDecimal(text);
  return isRounded ? `Saves as ${hours} h, the nearest quarter hour.` : null;
}

export function HoursField({ draft, error, onChange, onLayout }) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const text = draft.values.hours;
  const shownError = draft.timerOutcome === 'tooLong' ? LONG_TIMER_ERROR : error;
  const hint = draft.timerOutcome === 'minimum' ? SHORTEST_LESSON_HINT : getRoundingHint(text);
  const changeBySteps = (stepCount) => onChange(String(stepHours(text, stepCount)));

  return (
    <Field label="Hours" hint={hint} error={shownError} onLayout={onLayout}>
      <Row wrap>
        <View style={[fieldStyles.box, styles.stepper, shownError && fieldStyles.invalid]}>
          <IconButton
            icon="remove"
            label="Quarter hour less"
            color="link"
            onPress={() => changeBySteps(-1)}
          />
          <TextInput
            aria-label="Hours"
            keyboardType="decimal-pad"
            returnKeyType="done"
            selectTextOnFocus
            placeholder="0"
            placeholderTextColor={colors.textMuted}
            maxFontSizeMultiplier={2}
            value={text}
            onChangeText={onChange}
            style={styles.input}
          />
          <IconButton
            icon="add"
            label="Quarter hour more"
            color="link"
            onPress={() => changeBySteps(1)}
          />
        </View>
        <TimerButton draftId={draft.id} />
      </Row>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: 0,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: TEXT_VARIANTS.heading.fontFamily,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    color: colors.text,
    textAlign: 'center',
  },
}));
