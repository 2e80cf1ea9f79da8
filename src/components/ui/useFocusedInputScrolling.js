import { useRef } from 'react';
import { TextInput } from 'react-native';

/** Room for the label above an input and the error or hint under it. */
const INPUT_MARGIN = 36;

/** The focused input can belong to a sheet or to another screen, where measuring it fails. */
function ignoreOtherInput() {}

/** Returns ScrollView props that bring the focused input back into view when the keyboard opens. */
export function useFocusedInputScrolling(scrollRef) {
  const offsetRef = useRef(0);

  function revealFocusedInput(viewportHeight) {
    const scrollView = scrollRef.current;
    TextInput.State.currentlyFocusedInput()?.measureLayout?.(
      scrollView.getInnerViewRef(),
      (_x, y, _width, height) => {
        const offset = Math.min(y - INPUT_MARGIN, y + height + INPUT_MARGIN - viewportHeight);
        if (offset > offsetRef.current) scrollView.scrollTo({ y: offset });
      },
      ignoreOtherInput,
    );
  }

  return {
    scrollEventThrottle: 100,
    onScroll(event) {
      offsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: (event) => revealFocusedInput(event.nativeEvent.layout.height),
  };
}
