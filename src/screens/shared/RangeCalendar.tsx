import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
// The package root adds lodash and recyclerlistview, which exceed the bytecode budget.
import Calendar from 'react-native-calendars/src/calendar';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { listDays, type DayRange } from '../../domain/dayRange';
import { getMonth, type Day } from '../../domain/timestamp';
import { useToday } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

interface RangeCalendarProps {
  range: DayRange | null;
  onDayPress: (day: Day) => void;
}

const MONDAY = 1;
const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** A month of days up to today, with `range` highlighted. */
export function RangeCalendar({ range, onDayPress }: RangeCalendarProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isShortWindow = useIsShortWindow();
  const markedDates = Object.fromEntries(
    (range ? listDays(range) : []).map((day) => [
      day,
      { selected: true, startingDay: day === range?.firstDay, endingDay: day === range?.lastDay },
    ]),
  );
  return (
    <Calendar
      current={range?.lastDay ?? today}
      firstDay={MONDAY}
      maxDate={today}
      hideExtraDays
      markedDates={markedDates}
      customHeader={MonthHeader}
      dayComponent={DayCell}
      theme={CALENDAR_THEME}
      style={[styles.calendar, !isShortWindow && styles.sixWeeks]}
      onDayPress={({ dateString }) => onDayPress(dateString)}
    />
  );
}

interface MonthHeaderProps {
  month: { toString(pattern: string): string };
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose arrows have no accessible name. */
function MonthHeader({ month, addMonth }: MonthHeaderProps): ReactElement {
  const styles = useStyles();
  const isCurrentMonth = month.toString('yyyy-MM') >= getMonth(useToday());
  return (
    <View>
      <View style={styles.row}>
        <IconButton icon={ChevronLeft} label="Previous month" onPress={() => addMonth(-1)} />
        <AppText role="heading" variant="title" align="center" style={styles.fill}>
          {month.toString('MMMM yyyy')}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next month"
          isDisabled={isCurrentMonth}
          onPress={() => addMonth(1)}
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
  date?: DateData;
  marking?: { selected?: boolean; startingDay?: boolean; endingDay?: boolean };
  onPress?: (date?: DateData) => void;
}

function DayCell({ date, marking = {}, onPress }: DayCellProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  if (!date) return null;
  const isFuture = date.dateString > today;
  const isToday = date.dateString === today;
  const isEndpoint = marking.startingDay || marking.endingDay;
  const unselectedTone = isToday ? 'accent' : 'primary';
  return (
    <Touchable
      role="checkbox"
      aria-label={format(parseISO(date.dateString), 'EEEE d MMMM yyyy')}
      aria-checked={marking.selected ?? false}
      disabled={isFuture}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        marking.selected && styles.selectedDay,
        isEndpoint && styles.endpoint,
        marking.startingDay && styles.firstDay,
        marking.endingDay && styles.lastDay,
        isFuture && styles.futureDay,
      ]}
    >
      <AppText
        variant={isEndpoint || isToday ? 'bodyStrong' : 'body'}
        tone={isEndpoint ? 'onButton' : unselectedTone}
        isTabular
      >
        {date.day}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  // The height of the longest month, so that the arrows keep their position while paging.
  sixWeeks: { minHeight: 372 },
  row: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { paddingVertical: spacing.xs },
  fill: { flex: 1 },
  day: {
    alignSelf: 'stretch',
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
