import { memo } from 'react';

import { LogScreen } from '../../../src/components/log/LogScreen';

export default memo(LogScreen);
