import { memo, type ReactElement, type Ref, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { useTranslation } from '../../hooks/useTranslation';
import { recordInput } from '../../platform/input-priority';
import { PALETTES } from '../../theme/colors';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';
import {
  buildStrokePath,
  fitStrokes,
  getInkFrame,
  type Point,
  type Size,
  type Stroke,
} from './strokes';

const PEN_WIDTH = 3;
const IMAGE_PEN_WIDTH = 4;
const IMAGE_SIZE: Size = { width: 600, height: 200 };

interface SignatureCanvasProps {
  strokes: readonly Stroke[];
  onChange: (strokes: readonly Stroke[]) => void;
  /** Receives a hidden copy of the ink, cropped to the size that documents print. */
  imageRef: Ref<Svg>;
  /** Replaces the hint. Shown elsewhere, it would resize the canvas in the middle of a signature. */
  error: string | undefined;
}

const Ink = memo(function Ink({
  strokes,
  penWidth,
}: {
  strokes: readonly Stroke[];
  penWidth: number;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={strokes.map(buildStrokePath).join('')}
      fill="none"
      stroke={colors.ink}
      strokeWidth={penWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

const SignatureImage = memo(function SignatureImage({
  strokes,
  imageRef,
}: Pick<SignatureCanvasProps, 'strokes' | 'imageRef'>): ReactElement {
  const { x, y, width, height } = getInkFrame(strokes, IMAGE_SIZE);
  return (
    <Svg ref={imageRef} {...IMAGE_SIZE} viewBox={`${x} ${y} ${width} ${height}`}>
      <Ink strokes={strokes} penWidth={(IMAGE_PEN_WIDTH * width) / IMAGE_SIZE.width} />
    </Svg>
  );
});

export function SignatureCanvas({
  strokes,
  onChange,
  imageRef,
  error,
}: SignatureCanvasProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const [size, setSize] = useState(IMAGE_SIZE);
  const [activeStroke, setActiveStroke] = useState<Stroke>([]);
  // Several gesture events can arrive between two renders.
  const activePoints = useRef<Stroke>([]);
  const visibleStrokes = useMemo(() => fitStrokes(strokes, size), [strokes, size]);

  const gesture = useMemo(() => {
    function setActivePoints(points: Stroke): void {
      activePoints.current = points;
      setActiveStroke(points);
    }
    function addPoint({ x, y }: Point): void {
      recordInput();
      const isInside = x >= 0 && y >= 0 && x <= size.width && y <= size.height;
      if (isInside) setActivePoints([...activePoints.current, { x, y }]);
    }
    // A pan activates only after some movement; onBegin and onFinalize cover the whole touch.
    return Gesture.Pan()
      .withTestId('signature-pan')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(addPoint)
      .onUpdate(addPoint)
      .onFinalize(() => {
        onChange([...visibleStrokes, activePoints.current]);
        setActivePoints([]);
      });
  }, [onChange, size, visibleStrokes]);

  // On Android a modal is outside the app's own gesture root. Android also exports only an Svg
  // that it has drawn, so the paper covers the image instead of a style hiding it.
  return (
    <GestureHandlerRootView style={styles.frame}>
      <View aria-hidden style={styles.image}>
        <SignatureImage strokes={strokes} imageRef={imageRef} />
      </View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('signature.canvas')}
          onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
          style={styles.paper}
        >
          <Svg width={size.width} height={size.height} style={styles.ink}>
            <Ink strokes={visibleStrokes} penWidth={PEN_WIDTH} />
            <Ink strokes={[activeStroke]} penWidth={PEN_WIDTH} />
          </Svg>
        </View>
      </GestureDetector>
      <View style={styles.baseline}>
        <Text
          role={error ? 'alert' : undefined}
          variant={error ? 'label' : 'small'}
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={error ? styles.error : styles.hint}
        >
          {error ?? t('signature.signHere')}
        </Text>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
  },
  image: { position: 'absolute', ...IMAGE_SIZE },
  paper: { flex: 1, backgroundColor: colors.paper },
  baseline: {
    position: 'absolute',
    top: '66%',
    left: spacing.xxl,
    right: spacing.xxl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    pointerEvents: 'none',
  },
  hint: { color: PALETTES.light.colors.secondaryText },
  error: { color: PALETTES.light.tones.error.color },
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
}));
