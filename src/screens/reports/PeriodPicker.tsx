import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { formatDayRange, type DayRange } from '../../domain/dayRange';
import type { NamedPeriod, ReportPeriod } from '../../domain/reportPeriod';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { DateRangeSheet } from '../shared/DateRangeSheet';

interface PeriodPickerProps {
  period: ReportPeriod;
  range: DayRange;
  /** True while the figures on screen still belong to the previous choice. */
  isUpdating: boolean;
  onChange: (period: ReportPeriod) => void;
}

const PERIOD_OPTIONS: { value: NamedPeriod; label: string }[] = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function PeriodPicker({
  period,
  range,
  isUpdating,
  onChange,
}: PeriodPickerProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const rangeLabel = formatDayRange(range);
  return (
    <>
      <PillRow>
        {PERIOD_OPTIONS.map(({ value, label }) => (
          <Pill
            key={value}
            label={label}
            isSelected={period === value}
            onPress={() => onChange(value)}
          />
        ))}
      </PillRow>
      <View style={styles.rangeRow}>
        <Pill
          icon={CalendarIcon}
          label={rangeLabel}
          accessibilityLabel={`Choose dates, ${rangeLabel}`}
          hasDropdown
          isSelected={typeof period !== 'string'}
          onPress={() => setIsCalendarVisible(true)}
          style={styles.rangePill}
        />
        {isUpdating && <ActivityIndicator aria-label="Updating" color={colors.accent} />}
      </View>
      <DateRangeSheet
        isVisible={isCalendarVisible}
        range={range}
        onSelect={onChange}
        onClose={() => setIsCalendarVisible(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  rangeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    marginVertical: (sizes.pill - sizes.touchTarget) / 2,
  },
  rangePill: { flexShrink: 1 },
}));
