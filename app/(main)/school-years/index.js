import { SchoolYearsScreen } from '../../../src/components/schoolYears/SchoolYearsScreen';

export default function SchoolYearsRoute() {
  return <SchoolYearsScreen />;
}
