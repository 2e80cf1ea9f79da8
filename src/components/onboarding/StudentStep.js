import { Image, StyleSheet, View } from 'react-native';

import { RADIUS } from '../../theme';
import { StudentNameField } from '../students/StudentNameField';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { STEP_MARK_SIZE, StepIntroduction } from './StepIntroduction';

const APP_ICON = require('../../../assets/icon.png');

export function StudentStep({ form, onSubmit }) {
  return (
    <>
      <StepIntroduction
        mark={<Image aria-hidden source={APP_ICON} style={styles.appIcon} />}
        title="Welcome to Hearthbook"
        message="Your homeschool’s days, hours and work samples, in one place. Who are you teaching?"
      />
      <View onLayout={form.trackFields(['name'])}>
        <StudentNameField
          form={form}
          hint="You can add more students later."
          returnKeyType="next"
          onFocus={() => form.scrollToField('name')}
          onSubmitEditing={onSubmit}
        />
      </View>
      <ListCard>
        <ListRow
          icon="pencil"
          accent="violet"
          title="Log a lesson in seconds"
          subtitle="Pick a subject, then type or time the hours"
        />
        <ListRow
          icon="flag"
          accent="green"
          title="Know where you stand"
          subtitle="Days and hours against your state’s target"
        />
        <ListRow
          icon="lock-closed"
          accent="slate"
          title="Keep it private"
          subtitle="No account, and it works offline"
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  appIcon: { width: STEP_MARK_SIZE, height: STEP_MARK_SIZE, borderRadius: RADIUS.card },
});
