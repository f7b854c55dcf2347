import { format } from 'date-fns/format';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createRange, splitIntoChunks } from '../../domain/collections';
import { countDays, getMonthRange, shiftDay, type DayRange } from '../../domain/dayRange';
import { getMonth, type Day } from '../../domain/timestamp';
import { useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

interface RangeCalendarProps {
  range: DayRange | null;
  onDayPress: (day: Day) => void;
}

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DAYS_PER_WEEK = WEEKDAY_LABELS.length;

/** A month of days up to today, with `range` highlighted. */
export function RangeCalendar({ range, onDayPress }: RangeCalendarProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const [month, setMonth] = useState(() => getMonthRange(range?.lastDay ?? today));
  return (
    <View style={!isShortWindow && styles.sixWeeks}>
      <MonthHeader month={month} onChange={setMonth} />
      {listWeeks(month).map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((day) =>
            getMonth(day) === getMonth(month.firstDay) ? (
              <DayCell key={day} day={day} range={range} onPress={onDayPress} />
            ) : (
              <View key={day} style={styles.fill} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** The weeks, from Monday to Sunday, that cover `month`. */
function listWeeks(month: DayRange): Day[][] {
  const leadingDayCount = getISODay(parseISO(month.firstDay)) - 1;
  const weekCount = Math.ceil((leadingDayCount + countDays(month)) / DAYS_PER_WEEK);
  const days = createRange(0, weekCount * DAYS_PER_WEEK).map((index) =>
    shiftDay(month.firstDay, index - leadingDayCount),
  );
  return splitIntoChunks(days, DAYS_PER_WEEK);
}

interface MonthHeaderProps {
  month: DayRange;
  onChange: (month: DayRange) => void;
}

function MonthHeader({ month, onChange }: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  const isCurrentMonth = month.lastDay >= useToday();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          onPress={() => onChange(getMonthRange(shiftDay(month.firstDay, -1)))}
        />
        <AppText role="heading" variant="title" align="center" style={styles.fill}>
          {format(parseISO(month.firstDay), 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isCurrentMonth}
          onPress={() => onChange(getMonthRange(shiftDay(month.lastDay, 1)))}
        />
      </View>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {WEEKDAY_LABELS.map((label) => (
          <AppText
            key={label}
            variant="caption"
            tone="secondary"
            align="center"
            numberOfLines={1}
            style={styles.fill}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}

interface DayCellProps {
  day: Day;
  range: DayRange | null;
  onPress: (day: Day) => void;
}

function DayCell({ day, range, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const date = parseISO(day);
  const isFuture = day > today;
  const isToday = day === today;
  const isSelected = range !== null && range.firstDay <= day && day <= range.lastDay;
  const isFirstDay = day === range?.firstDay;
  const isLastDay = day === range?.lastDay;
  const isEndpoint = isFirstDay || isLastDay;
  const unselectedTone = isToday ? 'accent' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-label={format(date, 'EEEE d MMMM yyyy')}
      aria-checked={isSelected}
      disabled={isFuture}
      onPress={() => onPress(day)}
      style={[
        styles.day,
        isSelected && styles.selectedDay,
        isEndpoint && styles.endpoint,
        isFirstDay && styles.firstDay,
        isLastDay && styles.lastDay,
        isFuture && styles.futureDay,
      ]}
    >
      <AppText
        variant={isEndpoint || isToday ? 'bodyStrong' : 'body'}
        tone={isEndpoint ? 'onButton' : unselectedTone}
        isTabular
      >
        {date.getDate()}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  // The height of the longest month, so that the arrows stay under the thumb while paging.
  sixWeeks: { minHeight: 372 },
  row: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row', marginVertical: 1 },
  weekdays: { paddingVertical: spacing.xs },
  fill: { flex: 1 },
  day: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { backgroundColor: colors.surfaceSelected },
  endpoint: { backgroundColor: colors.buttonPrimary },
  firstDay: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  lastDay: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  futureDay: { opacity: 0.35 },
}));
