import { SchoolYearFormScreen } from '../../../src/components/schoolYears/SchoolYearFormScreen';

export default function NewSchoolYearRoute() {
  return <SchoolYearFormScreen />;
}
