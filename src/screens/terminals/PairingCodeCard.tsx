import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { MINUTE_MS, SECOND_MS } from '../../domain/timestamp';
import { createStyles } from '../../theme/createStyles';

interface PairingCodeCardProps {
  code: string;
  /** Zero once the code has expired. */
  remainingMs: number;
}

/** Example: "4:32". */
function formatCountdown(remainingMs: number): string {
  const roundedMs = Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  const seconds = String((roundedMs % MINUTE_MS) / SECOND_MS).padStart(2, '0');
  return `${Math.floor(roundedMs / MINUTE_MS)}:${seconds}`;
}

export function PairingCodeCard({ code, remainingMs }: PairingCodeCardProps): ReactElement {
  const styles = useStyles();
  const isExpired = remainingMs === 0;
  const characters = [...code];
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={`Pairing code ${characters.join(' ')}`}
        style={styles.code}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.characterBox}>
            <AppText
              variant="headline"
              tone={isExpired ? 'secondary' : 'primary'}
              maxFontSizeMultiplier={1.15}
              style={isExpired && styles.expired}
            >
              {character}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.status}>
        {isExpired ? (
          <Badge tone="danger" label="Expired" />
        ) : (
          <>
            <Badge tone="warning" label="Waiting for terminal" />
            <AppText variant="meta" tone="secondary" isTabular>
              Expires in {formatCountdown(remainingMs)}
            </AppText>
          </>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.gutter, paddingVertical: 22 },
  code: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  characterBox: {
    flex: 1,
    maxWidth: 56,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  expired: { textDecorationLine: 'line-through' },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.grid,
  },
}));
