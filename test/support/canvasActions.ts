import { act, fireEvent, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTimers } from './renderApp';

const CANVAS_SIZE = 400;

export async function measureCanvas(): Promise<void> {
  const layout = { width: CANVAS_SIZE, height: CANVAS_SIZE };
  fireEvent(screen.getByTestId('canvas'), 'layout', { nativeEvent: { layout } });
  await advanceTimers();
}

export async function fireGesture(testId: string, event: Record<string, number>): Promise<void> {
  act(() => fireGestureHandler(getByGestureTestId(testId), [event, event, event]));
  await advanceTimers();
}
