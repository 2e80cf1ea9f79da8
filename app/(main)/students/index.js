import { StudentsScreen } from '../../../src/components/students/StudentsScreen';

export default function StudentsRoute() {
  return <StudentsScreen />;
}
