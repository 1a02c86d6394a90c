/**
 * Sends a key's tap gesture the events that each platform's handler does, one finger at a time. The
 * order is that of gesture-handler's RNTapHandler.m and GestureHandlerOrchestrator.kt.
 */
import { act } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const TOUCH_EVENTS = { down: 1, up: 3, cancelled: 4 };
const IOS_MAX_DELAY_MS = 200;

const handlers = new Map();

function handlerOf(testId) {
  const { handlerTag } = getByGestureTestId(testId);
  if (!handlers.has(handlerTag))
    handlers.set(handlerTag, { handlerTag, state: State.UNDETERMINED, fingers: 0, taps: 0 });
  return handlers.get(handlerTag);
}

const emit = (name, event) => act(() => void DeviceEventEmitter.emit(name, event));

function sendTouch({ handlerTag, state, fingers }, type) {
  emit('onGestureHandlerEvent', {
    handlerTag,
    state,
    eventType: TOUCH_EVENTS[type],
    numberOfTouches: fingers,
    changedTouches: [{}],
  });
}

function moveTo(handler, ...states) {
  for (const state of states) {
    emit('onGestureHandlerStateChange', {
      handlerTag: handler.handlerTag,
      oldState: handler.state,
      state,
    });
    handler.state = state;
  }
  if (handler.state !== State.BEGAN) handlers.delete(handler.handlerTag);
}

export function fingerDown(testId) {
  const handler = handlerOf(testId);
  const isFirst = handler.taps++ === 0;
  handler.fingers++;
  clearTimeout(handler.cancelling);
  if (isFirst && Platform.OS === 'android') moveTo(handler, State.BEGAN);
  sendTouch(handler, 'down');
  if (isFirst && Platform.OS === 'ios') moveTo(handler, State.BEGAN);
}

export function fingerUp(testId) {
  const handler = handlerOf(testId);
  handler.fingers--;
  sendTouch(handler, 'up');
  if (Platform.OS === 'ios' && handler.taps > 1) {
    // iOS counts a second finger as a second tap, which a single tap can no longer become.
    clearTimeout(handler.cancelling);
    handler.cancelling = setTimeout(() => moveTo(handler, State.FAILED), IOS_MAX_DELAY_MS);
  } else if (handler.fingers === 0) {
    moveTo(handler, State.ACTIVE, State.END);
  }
}

/** The finger slides off the key, or the system takes it. */
export function fingerOff(testId) {
  const handler = handlerOf(testId);
  if (Platform.OS === 'android') sendTouch(handler, 'cancelled');
  moveTo(handler, State.FAILED);
  if (Platform.OS === 'ios') sendTouch(handler, 'cancelled');
}
