import { useIsFocused } from 'expo-router';

import { useBackHandler } from '../../hooks/useBackHandler';
import { Screen } from '../ui/Screen';

function BackButtonHandler({ onBack }) {
  useBackHandler(onBack);
  return null;
}

/** A Screen on which Android's Back also calls onBack, unless the Paywall covers it. */
export function StepScreen(props) {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <BackButtonHandler onBack={props.onBack} />}
      <Screen {...props} />
    </>
  );
}
