import { memo } from 'react';

import { CalendarScreen } from '../../../src/components/calendar/CalendarScreen';

export default memo(CalendarScreen);
