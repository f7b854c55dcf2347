import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Touchable } from '../../components/Touchable';
import { ROLE_LABELS, type Staff } from '../../domain/staff';
import { getFirstName } from '../../domain/text';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { useIsShortWindow } from '../../theme/useIsShortWindow';

interface StaffPickerProps {
  staff: readonly Staff[];
  selectedId: string | undefined;
  onSelect: (staffId: string) => void;
}

/** Up to this many cards share the row. More than that are sorted by name and scroll horizontally. */
const MAX_FITTED_COUNT = 3;
/** Leaves part of the next card visible on common phone widths, which shows that the row scrolls. */
const SCROLLING_CARD_WIDTH = 100;

/** The first name, or the full name when a colleague has the same first name. */
function getDisplayName(member: Staff, staff: readonly Staff[]): string {
  const firstName = getFirstName(member.name);
  const isAmbiguous = staff.some(
    ({ id, name }) => id !== member.id && getFirstName(name) === firstName,
  );
  return isAmbiguous ? member.name : firstName;
}

export function StaffPicker({ staff, selectedId, onSelect }: StaffPickerProps): ReactElement {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const isFitted = staff.length <= MAX_FITTED_COUNT;
  const orderedStaff = isFitted
    ? staff
    : [...staff].sort((left, right) => left.name.localeCompare(right.name));
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelection(): void {
    const previousIndex = orderedStaff.findIndex(({ id }) => id === selectedId) - 1;
    const x = Math.max(0, previousIndex) * (SCROLLING_CARD_WIDTH + spacing.grid);
    scrollViewRef.current?.scrollTo({ x, animated: false });
  }

  const cards = orderedStaff.map((member) => {
    const isSelected = member.id === selectedId;
    const name = getDisplayName(member, staff);
    const detail = member.pinHash === null ? 'PIN needed' : ROLE_LABELS[member.role];
    return (
      <Touchable
        key={member.id}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${name}, ${detail}`}
        onPress={() => onSelect(member.id)}
        style={[
          styles.card,
          isFitted ? styles.fittedCard : styles.scrollingCard,
          isShortWindow && styles.shortCard,
          isSelected && styles.selectedCard,
        ]}
      >
        {!isShortWindow && <Avatar name={member.name} size={44} isSelected={isSelected} />}
        <View style={styles.labels}>
          <AppText variant="bodyStrong" align="center" numberOfLines={1}>
            {name}
          </AppText>
          <AppText
            variant="meta"
            tone={member.pinHash === null ? 'warning' : 'secondary'}
            align="center"
            numberOfLines={1}
          >
            {detail}
          </AppText>
        </View>
      </Touchable>
    );
  });

  return (
    <View role="radiogroup" aria-label="Who’s at the till?">
      {isFitted ? (
        <View style={styles.row}>{cards}</View>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          onContentSizeChange={scrollToSelection}
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={[styles.row, styles.scrollerContent]}
        >
          {cards}
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: spacing.grid },
  scroller: { marginHorizontal: -spacing.gutter },
  scrollerContent: { paddingHorizontal: spacing.gutter },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fittedCard: { flex: 1 },
  scrollingCard: { width: SCROLLING_CARD_WIDTH },
  shortCard: { paddingVertical: spacing.sm },
  selectedCard: { borderColor: colors.accent },
  labels: { alignSelf: 'stretch' },
}));
