import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { findSchoolYear } from '../../domain/schoolYears';
import { formatCount } from '../../domain/text';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { getSubjectAccentName } from '../../theme';
import { PhotoGrid } from '../photos/PhotoGrid';
import { SubjectIcon } from '../subjects/SubjectIcon';
import { Avatar } from '../ui/Avatar';
import { Card, ListCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

function SubjectTile({ subject, hours }) {
  const accent = getSubjectAccentName(subject);
  return (
    <Card accent={accent}>
      <Row gap="md">
        <SubjectIcon subject={subject} size={48} />
        <Row wrap style={styles.tileText}>
          <Text role="heading" variant="heading" style={styles.subjectName}>
            {subject.name}
          </Text>
          <View accessible aria-label={formatCount(hours, 'hour')} role="group">
            <Text variant="figure" accent={accent}>
              {formatExactHours(hours)} h
            </Text>
          </View>
        </Row>
      </Row>
    </Card>
  );
}

function describeCoreHours({ isCore }, isAwayFromHome) {
  if (!isCore) return 'Not a core subject';
  return isAwayFromHome ? 'Counts as core hours' : 'Counts as core hours at home';
}

function LocationRow({ entry: { subjectId, isAwayFromHome } }) {
  const subject = useListSubjectsQuery().data?.find(({ id }) => id === subjectId);
  return (
    <ListRow
      icon={isAwayFromHome ? 'car' : 'home'}
      accent="sky"
      title={isAwayFromHome ? 'Away from home' : 'At home'}
      subtitle={subject && describeCoreHours(subject, isAwayFromHome)}
    />
  );
}

export function EntryDetails({ entry }) {
  const { student, date, notes, photos } = entry;
  const schoolYear = findSchoolYear(useSchoolYears().schoolYears, date);
  const isCoreTracked = useTracksCoreHours(date);
  return (
    <>
      <SubjectTile subject={entry.subject} hours={entry.hours} />
      <ListCard>
        <ListRow leading={<Avatar student={student} />} title={student.name} />
        <ListRow icon="calendar" accent="green" title={formatDate(date, 'EEEE, MMM d, yyyy')} />
        <ListRow
          icon="school"
          accent="slate"
          title={schoolYear ? `${schoolYear.label} school year` : 'No school year'}
          subtitle={schoolYear ? undefined : 'It doesn’t count toward a target.'}
        />
        {isCoreTracked && <LocationRow entry={entry} />}
      </ListCard>
      {notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title="Work samples" detail={formatCount(photos.length, 'photo')}>
          <PhotoGrid photos={photos} />
        </Section>
      )}
      {notes === '' && photos.length === 0 && (
        <Notice
          icon="create-outline"
          message="No notes or work samples. Edit the lesson to add what you covered, or a photo."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tileText: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
  subjectName: { maxWidth: '100%' },
});
