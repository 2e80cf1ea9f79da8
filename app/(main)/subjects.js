import { SubjectsScreen } from '../../src/components/subjects/SubjectsScreen';

export default function SubjectsRoute() {
  return <SubjectsScreen />;
}
