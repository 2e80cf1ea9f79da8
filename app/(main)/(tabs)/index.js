import { memo } from 'react';

import { HomeScreen } from '../../../src/components/home/HomeScreen';

export default memo(HomeScreen);
