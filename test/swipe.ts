import { act } from '@testing-library/react-native';

function createTouchEvent(previous, current, timeStamp) {
  const touch = {
    touchActive: true,
    previousPageX: previous.x,
    previousPageY: previous.y,
    currentPageX: current.x,
    currentPageY: current.y,
    currentTimeStamp: timeStamp,
  };
  return {
    nativeEvent: { touches: [touch] },
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: timeStamp,
      touchBank: [touch],
    },
  };
}

/** Drags one finger slowly by `x` and `y` over the nearest pan responder at or above `element`. */
export async function swipe(element, { x = 0, y = 0 }) {
  let responder = element;
  while (!responder.props.onMoveShouldSetResponderCapture) responder = responder.parent;
  const origin = { x: 0, y: 0 };
  await act(async () => {
    responder.props.onResponderGrant(createTouchEvent(origin, origin, 1));
    responder.props.onResponderMove(createTouchEvent(origin, { x, y }, 2000));
    responder.props.onResponderRelease(createTouchEvent({ x, y }, { x, y }, 2001));
  });
}
