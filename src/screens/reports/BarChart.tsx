import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { SeriesPoint } from '../../domain/reportSeries';
import { formatCount } from '../../domain/text';
import { useFormatMoney } from '../../state/useShop';
import { useTheme } from '../../theme/ThemeProvider';

interface BarChartProps {
  unit: 'hour' | 'day' | 'month';
  points: SeriesPoint[];
}

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const MAX_BAR_RADIUS = 5;
const BAR_WIDTH_RATIO = 0.8;
/** A bar in a narrower column is hard to tap, so the chart gains step buttons. */
const MIN_TAPPABLE_WIDTH = 24;
const AXIS_CHARACTER_WIDTH = 7;
const AXIS_LABEL_GAP = 10;
const NO_BREAK_SPACE = '\u00A0';

/** Gross sales over time. The tallest bar is selected until the user taps another. */
export function BarChart({ unit, points }: BarChartProps): ReactElement {
  const formatMoney = useFormatMoney();
  const [width, setWidth] = useState(0);
  const [tappedLabel, setTappedLabel] = useState<string>();
  const maxMinor = Math.max(...points.map(({ amountMinor }) => amountMinor));
  const selectedPoint =
    points.find(({ label }) => label === tappedLabel) ??
    points.find(({ amountMinor }) => amountMinor === maxMinor);
  const selectedIndex = points.findIndex((point) => point === selectedPoint);
  const columnWidth = width / points.length;

  const describePoint = ({ label, amountMinor, count }: SeriesPoint): string =>
    `${label} · ${formatMoney(amountMinor)} · ${formatCount(count, 'sale').replace(' ', NO_BREAK_SPACE)}`;
  const readout = selectedPoint && describePoint(selectedPoint);
  const hasStepButtons = width > 0 && columnWidth < MIN_TAPPABLE_WIDTH;

  return (
    <Card title={`By ${unit}`} trailingText={hasStepButtons ? undefined : readout}>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden>
          <Bars points={points} maxMinor={maxMinor} width={width} selectedIndex={selectedIndex} />
          <AxisLabels points={points} columnWidth={columnWidth} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {points.map((point) => (
            <Touchable
              key={point.label}
              aria-label={describePoint(point)}
              onPress={() => setTappedLabel(point.label)}
              style={styles.fill}
            />
          ))}
        </View>
      </View>
      {hasStepButtons && (
        <View style={styles.stepRow}>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${unit}`}
            isDisabled={selectedIndex === 0}
            onPress={() => setTappedLabel(points[selectedIndex - 1]?.label)}
          />
          <AppText variant="meta" align="center" aria-live="polite" isTabular style={styles.fill}>
            {readout}
          </AppText>
          <IconButton
            icon={ChevronRight}
            label={`Next ${unit}`}
            isDisabled={selectedIndex === points.length - 1}
            onPress={() => setTappedLabel(points[selectedIndex + 1]?.label)}
          />
        </View>
      )}
    </Card>
  );
}

interface BarsProps {
  points: SeriesPoint[];
  maxMinor: number;
  width: number;
  selectedIndex: number;
}

function Bars({ points, maxMinor, width, selectedIndex }: BarsProps): ReactElement {
  const { colors } = useTheme();
  const columnWidth = width / points.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {points.map(({ label, amountMinor }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (PLOT_HEIGHT * amountMinor) / (maxMinor || 1));
        const unselectedColor = amountMinor > 0 ? colors.chartBar : colors.border;
        return (
          <Rect
            key={label}
            x={(index + 0.5) * columnWidth - barWidth / 2}
            y={PLOT_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(MAX_BAR_RADIUS, barWidth / 4, height / 2)}
            fill={index === selectedIndex ? colors.accent : unselectedColor}
          />
        );
      })}
    </Svg>
  );
}

/** Labels every bar that it can without overlap: each one, every second one, and so on. */
function AxisLabels({
  points,
  columnWidth,
}: {
  points: SeriesPoint[];
  columnWidth: number;
}): ReactElement {
  const { typography, spacing } = useTheme();
  const { fontScale } = useWindowDimensions();
  const characterCount = Math.max(...points.map(({ axisLabel }) => axisLabel.length));
  const labelWidth = characterCount * AXIS_CHARACTER_WIDTH * fontScale + AXIS_LABEL_GAP;
  const step = Math.ceil(labelWidth / columnWidth);
  return (
    <View style={{ height: typography.caption.lineHeight * fontScale, marginTop: spacing.xs }}>
      {points.map(
        ({ label, axisLabel }, index) =>
          index % step === 0 && (
            <AppText
              key={label}
              variant="caption"
              tone="secondary"
              align="center"
              numberOfLines={1}
              style={[
                styles.axisLabel,
                { left: (index + 0.5) * columnWidth - labelWidth / 2, width: labelWidth },
              ]}
            >
              {axisLabel}
            </AppText>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  fill: { flex: 1 },
  axisLabel: { position: 'absolute' },
  stepRow: { flexDirection: 'row', alignItems: 'center', margin: -12, marginTop: -8 },
});
