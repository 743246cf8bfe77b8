import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTimers } from './renderApp';

/** Begins the gesture, sends it each of `events` while it is active, and ends it. */
export async function fireGesture(testId, ...events) {
  const activeEvents = events.map((event) => ({ state: State.ACTIVE, ...event }));
  await act(() => fireGestureHandler(getByGestureTestId(testId), activeEvents));
  await advanceTimers();
}

export function fireLayout(testId, layout) {
  return fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}
