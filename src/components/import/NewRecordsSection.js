import { formatCount, formatList } from '../../domain/text';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Lists the students, subjects and school years that plan adds, if any. */
export function NewRecordsSection({ title, plan }) {
  const groups = [
    { noun: 'new student', icon: 'people', accent: 'indigo', names: plan.newStudentNames },
    { noun: 'new subject', icon: 'library', accent: 'violet', names: plan.newSubjectNames },
    {
      noun: 'new school year',
      icon: 'calendar',
      accent: 'green',
      names: plan.newSchoolYears.map(({ label }) => label),
    },
  ].filter(({ names }) => names.length > 0);
  if (groups.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {groups.map(({ noun, names, ...rowProps }) => (
          <ListRow
            key={noun}
            {...rowProps}
            title={formatCount(names.length, noun)}
            subtitle={formatList(names)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
