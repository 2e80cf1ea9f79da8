import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';

export const STEP_MARK_SIZE = 52;

/** A step's heading. mark is the element above it, STEP_MARK_SIZE points wide. */
export function StepIntroduction({ mark, title, message }) {
  return (
    <Column>
      {mark}
      <Column gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
    </Column>
  );
}
