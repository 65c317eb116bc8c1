import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_COLORS } from '../../theme/colors';
import { OWL_MARK_PATH, OWL_MARK_VIEW_BOX } from '../../theme/owl-mark';

const FACE_RATIO = 0.68;
const CORNER_RATIO = 0.24;

export function OwlMark({ size }: { size: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * CORNER_RATIO }]}
    >
      <Svg viewBox={OWL_MARK_VIEW_BOX} width={size * FACE_RATIO} height={size * FACE_RATIO}>
        <Path d={OWL_MARK_PATH} fill={BRAND_COLORS.onColor} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: BRAND_COLORS.color },
});
