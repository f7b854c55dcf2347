import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { getMonthRange, isSameRange, shiftDay } from '../../domain/dayRange';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriod';
import type { Day } from '../../domain/timestamp';
import { useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { DateRangeSheet } from '../shared/DateRangeSheet';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

interface PeriodOption {
  value: ReportPeriod;
  label: string;
}

const PILL_PERIODS: PeriodOption[] = [
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** The periods scroll on a phone. The calendar pill is outside them, so that it stays visible. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const range = getPeriodRange(period, today);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.periods}>
          <PillRow>
            {PILL_PERIODS.map(({ value, label }) => (
              <Pill
                key={label}
                label={label}
                isSelected={period === value}
                onPress={() => onChange(value)}
              />
            ))}
          </PillRow>
        </View>
        <Pill
          icon={CalendarIcon}
          isIconOnly
          label="Choose dates"
          isSelected={PILL_PERIODS.every(({ value }) => value !== period)}
          onPress={() => setIsCalendarVisible(true)}
          style={styles.calendarPill}
        />
      </View>
      <DateRangeSheet
        isVisible={isCalendarVisible}
        range={range}
        onSelect={onChange}
        onClose={() => setIsCalendarVisible(false)}
        shortcuts={listPastPeriods(today).map(({ value, label }) => ({
          label,
          isSelected: isSameRange(getPeriodRange(value, today), range),
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}

function listPastPeriods(today: Day): PeriodOption[] {
  const getDayBefore = (period: ReportPeriod): Day =>
    shiftDay(getPeriodRange(period, today).firstDay, -1);
  return [
    { value: getPeriodRange('week', getDayBefore('week')), label: 'Last week' },
    { value: getMonthRange(getDayBefore('month')), label: 'Last month' },
  ];
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The margins here offset PillRow's negative margins, or match them.
  periods: { flex: 1, marginRight: spacing.gutter },
  calendarPill: { marginVertical: (sizes.pill - sizes.touchTarget) / 2 },
}));
