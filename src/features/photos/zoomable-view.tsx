import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout } from '@/ui/layout';
import { useAnimationDuration } from '@/ui/reduced-motion';

import { applyTouchMove, NO_ZOOM, type Point, transformZoom, type Zoom } from './zoom';

const DOUBLE_TAP_INTERVAL = 300;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;
const DISMISS_DISTANCE = 120;

function listTouchPoints({ nativeEvent }: GestureResponderEvent): Point[] {
  return Array.from(nativeEvent.touches, ({ pageX, pageY }) => ({ x: pageX, y: pageY }));
}

interface ZoomableViewProps {
  /** Called on a swipe down while not zoomed. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Fills the window, and zooms its content by pinch and double tap. */
export function ZoomableView({ onDismiss, children }: ZoomableViewProps): ReactElement {
  const viewport = useWindowDimensions();
  const duration = useAnimationDuration(200);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const zoom = useRef(NO_ZOOM);
  const gesture = useRef({ startX: 0, startY: 0, isPinch: false, touches: [] as Point[] });
  const lastTapTime = useRef(-Infinity);

  const animateZoom = (target: Zoom): void => {
    zoom.current = target;
    Animated.parallel([
      Animated.timing(scale, { toValue: target.scale, duration, useNativeDriver: true }),
      Animated.timing(offset, { toValue: { x: target.x, y: target.y }, duration, useNativeDriver: true }),
    ]).start();
  };

  const startGesture = (event: GestureResponderEvent): void => {
    const { pageX, pageY } = event.nativeEvent;
    gesture.current = { startX: pageX, startY: pageY, isPinch: false, touches: listTouchPoints(event) };
  };

  const moveGesture = (event: GestureResponderEvent): void => {
    const touches = listTouchPoints(event);
    zoom.current = applyTouchMove(
      zoom.current,
      { previous: gesture.current.touches, current: touches },
      viewport,
    );
    gesture.current.touches = touches;
    gesture.current.isPinch ||= touches.length > 1;
    scale.setValue(zoom.current.scale);
    offset.setValue(zoom.current);
  };

  const endGesture = ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent): void => {
    const { startX, startY, isPinch } = gesture.current;
    if (isPinch) return;
    const isZoomed = zoom.current.scale > 1;
    if (!isZoomed && pageY - startY > DISMISS_DISTANCE) return onDismiss();
    if (Math.hypot(pageX - startX, pageY - startY) > MAX_TAP_DISTANCE) return;

    const isDoubleTap = timestamp - lastTapTime.current < DOUBLE_TAP_INTERVAL;
    lastTapTime.current = isDoubleTap ? -Infinity : timestamp;
    if (!isDoubleTap) return;
    const point = { x: pageX, y: pageY };
    animateZoom(
      isZoomed
        ? NO_ZOOM
        : transformZoom(NO_ZOOM, { factor: DOUBLE_TAP_SCALE, from: point, to: point }, viewport),
    );
  };

  return (
    <View
      onStartShouldSetResponder={() => true}
      onResponderGrant={startGesture}
      onResponderMove={moveGesture}
      onResponderRelease={endGesture}
      style={[StyleSheet.absoluteFill, styles.viewport]}
    >
      <Animated.View style={[layout.fill, { transform: [...offset.getTranslateTransform(), { scale }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { overflow: 'hidden' } });
