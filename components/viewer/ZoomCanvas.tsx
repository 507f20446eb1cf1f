import { Image } from 'expo-image';
import { useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useServices } from '../../contexts/ServicesContext';
import { getMediaUri } from '../../services/media/mediaFiles';
import { getMediaTitle, isPlanKind } from '../../services/media/mediaKinds';
import { clampZoom, getTranslation } from '../../services/media/zoom';
import type { MediaItem } from '../../services/models/entities';
import { PLAN_COLORS } from '../gallery/planColors';
import { EmptyState } from '../ui/EmptyState';
import type { Zoom } from './useZoom';
import { useZoomGestures, type ZoomGestureOptions } from './useZoomGestures';

interface ZoomCanvasProps extends ZoomGestureOptions {
  item: MediaItem;
  zoom: Zoom;
}

/** Shows the image of `item`. `children` lie on it, and are moved and scaled with it. */
export function ZoomCanvas({
  item,
  zoom,
  children,
  ...gestureOptions
}: PropsWithChildren<ZoomCanvasProps>) {
  const uri = getMediaUri(useServices().fileSystem, item.displayPath);
  const [isMissing, setIsMissing] = useState(false);
  const { gesture, swipeOffset } = useZoomGestures(zoom, gestureOptions);
  const { layout } = zoom;
  const { scale, centerX, centerY } = zoom.sharedState;

  // A style tracks only the shared values that it reads itself, so it cannot call zoom.getState.
  const transformStyle = useAnimatedStyle(() => {
    const state = clampZoom(
      { scale: scale.get(), centerX: centerX.get(), centerY: centerY.get() },
      layout,
    );
    const { x, y } = getTranslation(state, layout);
    return {
      transform: [{ translateX: x + swipeOffset.get() }, { translateY: y }, { scale: state.scale }],
    };
  });

  if (isMissing) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title="File missing"
          message="This image is no longer on this phone. Restore a backup that has it, or delete it and add it again."
        />
      </ScrollView>
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="canvas"
        collapsable={false}
        onLayout={zoom.measureViewport}
        style={styles.viewport}
      >
        {zoom.isMeasured && (
          <Animated.View style={[styles.content, layout.fitted, transformStyle]}>
            <Image
              accessible
              accessibilityLabel={getMediaTitle(item)}
              source={{ uri }}
              contentFit="fill"
              // A copy decoded at the view's size would be blurry when zoomed.
              allowDownscaling={false}
              cachePolicy="none"
              onError={() => setIsMissing(true)}
              style={[StyleSheet.absoluteFill, isPlanKind(item.kind) && styles.paper]}
            />
            {children}
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  content: { pointerEvents: 'none' },
  paper: { backgroundColor: PLAN_COLORS.surface },
  placeholder: { flexGrow: 1 },
});
