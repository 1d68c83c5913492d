import type { ReactNode } from 'react';
import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Polygon, Polyline, Stop, Text } from 'react-native-svg';

import type { DateString } from '@domain/dates';
import type { DateTickUnit, WeightChart } from '@domain/weightChart';
import { FONTS, PALETTE } from '@/constants';
import { createDateFormatter } from '@/utils/dateFormat';

const HEIGHT = 148;
const MARGIN = { top: 12, right: 18, bottom: 28 };
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 16;
const MAX_MARKER_COUNT = 24;
const LABEL_STYLE = { fontFamily: FONTS.regular, fontSize: 12, fill: PALETTE.textSecondary };

const formatMonth = createDateFormatter({ month: 'short' });
const formatYear = (date: DateString): string => date.slice(0, 4);
const DATE_FORMATTERS: Record<DateTickUnit, (date: DateString) => string> = {
  day: createDateFormatter({ day: 'numeric', month: 'short' }),
  month: (date) => (date.endsWith('-01-01') ? formatYear(date) : formatMonth(date)),
  year: formatYear,
};

type WeightPlotProps = {
  chart: WeightChart;
  label: string;
  selectedId: string | null;
  onSelect: (entryId: string) => void;
};

/** A tap or a drag selects the nearest weight. */
export function WeightPlot({ chart, label, selectedId, onSelect }: WeightPlotProps): ReactNode {
  const [width, setWidth] = useState(0);
  const formatValue = (value: number): string => (chart.axisUnit === 'g' ? `${value} g` : String(value));
  const labelLength = Math.max(...chart.valueTicks.map(({ value }) => formatValue(value).length));
  const left = labelLength * LABEL_CHARACTER_WIDTH + LABEL_GAP;
  const bottom = HEIGHT - MARGIN.bottom;
  const scaleX = (x: number): number => left + x * (width - left - MARGIN.right);
  const scaleY = (y: number): number => MARGIN.top + y * (bottom - MARGIN.top);
  const points = chart.points.map(({ entry, x, y }) => ({ id: entry.id, cx: scaleX(x), cy: scaleY(y) }));
  const linePoints = points.map(({ cx, cy }) => `${cx},${cy}`).join(' ');
  const areaPoints = `${points[0]?.cx},${bottom} ${linePoints} ${points.at(-1)?.cx},${bottom}`;
  const selectedPoint = points.find(({ id }) => id === selectedId);
  const hasAllMarkers = points.length <= MAX_MARKER_COUNT;

  function selectNearestPoint({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const getDistance = ({ cx }: { cx: number }): number => Math.abs(cx - locationX);
    onSelect(
      points.reduce((nearest, point) => (getDistance(point) <= getDistance(nearest) ? point : nearest)).id,
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      style={styles.frame}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="weightArea" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={PALETTE.periwinkle} stopOpacity={0.45} />
              <Stop offset="1" stopColor={PALETTE.periwinkle} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {chart.valueTicks.map(({ value, y }) => (
            <G key={value}>
              <Line x1={left - 6} x2={width} y1={scaleY(y)} y2={scaleY(y)} stroke={PALETTE.cardBorder} />
              <Text {...LABEL_STYLE} x={0} y={scaleY(y) + 4}>
                {formatValue(value)}
              </Text>
            </G>
          ))}
          {chart.dateTicks.map(({ date, x }) => (
            <Text key={date} {...LABEL_STYLE} x={scaleX(x)} y={HEIGHT - 6} textAnchor="middle">
              {DATE_FORMATTERS[chart.dateTickUnit](date)}
            </Text>
          ))}
          <Polygon points={areaPoints} fill="url(#weightArea)" />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={PALETTE.action}
            strokeWidth={hasAllMarkers ? 2.5 : 1.5}
            strokeLinejoin="round"
          />
          {(hasAllMarkers ? points : points.slice(-1)).map(({ id, cx, cy }) => (
            <Circle
              key={id}
              cx={cx}
              cy={cy}
              r={4}
              fill={PALETTE.card}
              stroke={PALETTE.action}
              strokeWidth={2}
            />
          ))}
          {selectedPoint && (
            <>
              <Line
                x1={selectedPoint.cx}
                x2={selectedPoint.cx}
                y1={MARGIN.top}
                y2={bottom}
                stroke={PALETTE.action}
                strokeDasharray="3 4"
              />
              <Circle
                cx={selectedPoint.cx}
                cy={selectedPoint.cy}
                r={7}
                fill={PALETTE.action}
                stroke={PALETTE.card}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
      )}
    </View>
  );
}

// `box-only` makes `locationX` relative to the frame, not to the shape under the finger.
const styles = StyleSheet.create({ frame: { height: HEIGHT, pointerEvents: 'box-only' } });
