import { memo } from 'react';

import { ReportsScreen } from '../../../src/components/reports/ReportsScreen';

export default memo(ReportsScreen);
