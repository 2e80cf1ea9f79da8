import { CalendarScreen } from '../../../src/components/calendar/CalendarScreen';

export default function CalendarRoute() {
  return <CalendarScreen />;
}
