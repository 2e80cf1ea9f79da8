import { memo } from 'react';

import { SettingsScreen } from '../../../src/components/settings/SettingsScreen';

export default memo(SettingsScreen);
