import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';

import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { getMonthRange, isSameRange, shiftDay } from '../../domain/dayRange';
import { getPeriodRange, type ReportPeriod } from '../../domain/reportPeriod';
import type { Day } from '../../domain/timestamp';
import { useToday } from '../../state/useShop';
import { DateRangeSheet } from '../shared/DateRangeSheet';

interface PeriodPickerProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

interface PeriodOption {
  value: ReportPeriod;
  label: string;
}

const CURRENT_PERIODS: PeriodOption[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** Current periods are pills. Past periods and the calendar are in a sheet behind the last pill. */
export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const today = useToday();
  const [isCalendarVisible, setIsCalendarVisible] = useState(false);
  const range = getPeriodRange(period, today);
  return (
    <>
      <PillRow>
        {CURRENT_PERIODS.map(({ value, label }) => (
          <Pill
            key={label}
            label={label}
            isSelected={period === value}
            onPress={() => onChange(value)}
          />
        ))}
        <Pill
          icon={CalendarIcon}
          isIconOnly
          label="Choose dates"
          isSelected={CURRENT_PERIODS.every(({ value }) => value !== period)}
          onPress={() => setIsCalendarVisible(true)}
        />
      </PillRow>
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
    { value: 'yesterday', label: 'Yesterday' },
    { value: getPeriodRange('week', getDayBefore('week')), label: 'Last week' },
    { value: getMonthRange(getDayBefore('month')), label: 'Last month' },
  ];
}
