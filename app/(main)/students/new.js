import { StudentFormScreen } from '../../../src/components/students/StudentFormScreen';

export default function NewStudentRoute() {
  return <StudentFormScreen />;
}
