import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useScheme } from '../../ui/SchemeProvider';
import { cornerRadius, type ColorName } from '../../ui/tokens';

const HEIGHT = 62;
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 16;
const END_MARGIN = 22;
/** Keeps a change of a few minutes from filling the whole height. */
const MIN_VALUE_RANGE = 60;

interface TrendChartProps {
  values: readonly number[];
  width: number;
  color: ColorName;
}

function scalePoints(values: readonly number[], width: number): { x: number; y: number }[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const range = Math.max(max - min, MIN_VALUE_RANGE);
  const top = (min + max + range) / 2;
  return values.map((value, index) => ({
    x: (index / (values.length - 1)) * (width - END_MARGIN),
    y: TOP_MARGIN + ((top - value) / range) * (HEIGHT - TOP_MARGIN - BOTTOM_MARGIN),
  }));
}

/** Decorative: the text above it states the change. */
export function TrendChart({ values, width, color }: TrendChartProps) {
  const scheme = useScheme();
  const strokeColor = scheme.color[color];
  const points = scalePoints(values, width);
  const lastPoint = points.at(-1);
  // Horizontal tangents keep the curve from overshooting a value.
  const linePath = points
    .map(({ x, y }, index) => {
      const previous = points[index - 1];
      if (!previous) {
        return `M${x} ${y}`;
      }
      const middleX = (previous.x + x) / 2;
      return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
    })
    .join(' ');

  return (
    <View aria-hidden style={styles.chart}>
      {width > 0 && lastPoint && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={strokeColor} stopOpacity={0.2} />
              <Stop offset="1" stopColor={strokeColor} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path d={`${linePath} H${width} V${HEIGHT} H0 Z`} fill="url(#trendFill)" />
          <Path d={linePath} fill="none" stroke={strokeColor} strokeWidth={2.5} />
          <Circle
            cx={lastPoint.x}
            cy={lastPoint.y}
            r={5.5}
            fill={strokeColor}
            stroke={scheme.color.card}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: HEIGHT,
    overflow: 'hidden',
    borderBottomLeftRadius: cornerRadius.card,
    borderBottomRightRadius: cornerRadius.card,
  },
});
