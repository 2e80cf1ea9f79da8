import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

export function LegalScreen({ document: { title, icon, accent, summary, sections } }) {
  return (
    <Screen title={title}>
      <Card accent={accent}>
        <IconSquare name={icon} accent={accent} />
        <Text variant="bodyStrong" accent={accent}>
          {summary}
        </Text>
      </Card>
      {sections.map(({ heading, text }) => (
        <Column key={heading} gap="xs">
          <Text role="heading" variant="bodyStrong">
            {heading}
          </Text>
          <Text color="textSecondary">{text}</Text>
        </Column>
      ))}
    </Screen>
  );
}
