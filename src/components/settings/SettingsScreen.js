import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useDevice';
import { SPACING } from '../../theme';
import { BackupRow } from '../backup/BackupRow';
import { LockRow } from '../lock/LockRow';
import { PlanRow } from '../plan/PlanRow';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { TabScreen } from '../ui/TabScreen';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { SchoolSection } from './SchoolSection';

export function SettingsScreen() {
  const { appVersion } = useDevice();
  return (
    <TabScreen title="Settings">
      <Column gap="lg">
        <SchoolSection />
        <Section title="Your records">
          <ListCard>
            <LockRow />
            <BackupRow />
            <ListRow
              icon="download"
              accent="sky"
              title="Import a spreadsheet"
              onPress={() => router.navigate('/import')}
            />
          </ListCard>
          <Footnote>
            Your records stay on this phone. Its cloud backup is off for Hearthbook, so keep a
            backup file somewhere safe.
          </Footnote>
        </Section>
        <ListCard>
          <PlanRow />
          <ListRow
            icon="shield-checkmark"
            accent="indigo"
            title="Privacy"
            onPress={() => router.navigate('/privacy')}
          />
          <DeleteAllDataRow />
        </ListCard>
        <Column gap="xs" style={styles.about}>
          <Footnote align="center">
            State rules are summaries, not legal advice. Confirm them with your state.
          </Footnote>
          <Footnote align="center">Hearthbook {appVersion}</Footnote>
        </Column>
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: SPACING.lg },
});
