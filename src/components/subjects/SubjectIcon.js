import { getSubjectAccentName } from '../../theme';
import { IconSquare } from '../ui/IconSquare';

export function SubjectIcon({ subject, size }) {
  return <IconSquare name={subject.iconName} accent={getSubjectAccentName(subject)} size={size} />;
}
