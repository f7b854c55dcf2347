import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Card } from '../../components/Card';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getErrorMessage } from '../../domain/AppError';
import { compareByZReportNo } from '../../domain/shift';
import type { ScreenProps } from '../../navigation/routes';
import { listAccessibleOpenShifts } from '../../services/shifts/shiftAccess';
import { HISTORY_QUERY_PREFIX, useServices } from '../../state/ServicesProvider';
import { useShop } from '../../state/useShop';
import { createStyles } from '../../theme/createStyles';
import { useBackButton } from '../shared/useBackButton';
import { ClosedShiftRow, OpenShiftRow } from './ShiftRows';

export function ShiftsScreen({ navigation }: ScreenProps<'Shifts'>): ReactElement {
  const styles = useStyles();
  const { shifts } = useServices();
  const backButton = useBackButton();
  const query = useInfiniteQuery({
    queryKey: [HISTORY_QUERY_PREFIX, 'closedShifts'],
    queryFn: ({ pageParam }) => shifts.listClosedShifts(pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
  const closedShifts =
    query.data?.pages.flatMap((page) => page.shifts).sort(compareByZReportNo) ?? [];

  function renderListStatus(): ReactElement | null {
    if (query.error)
      return (
        <ErrorState
          title="Couldn’t load your shifts"
          text={getErrorMessage(query.error)}
          onRetry={() => void query.refetch()}
        />
      );
    if (query.isPending || query.hasNextPage) return <LoadingState />;
    if (closedShifts.length > 0) return null;
    return (
      <EmptyState
        icon={Clock}
        title="No closed shifts yet"
        text="Each shift’s Z-report is kept here."
      />
    );
  }

  return (
    <Screen title="Shifts" leading={backButton} isScrollable={false} isPadded={false}>
      <FlashList
        data={closedShifts}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<ListHeader hasClosedShifts={closedShifts.length > 0} />}
        ListFooterComponent={renderListStatus()}
        onEndReached={() => {
          if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
        }}
        renderItem={({ item: { id, zReport }, index }) =>
          zReport && (
            <CardRow isFirst={index === 0} isLast={index === closedShifts.length - 1}>
              <ClosedShiftRow
                report={zReport}
                onPress={() => navigation.navigate('ShiftReport', { shiftId: id })}
              />
            </CardRow>
          )
        }
      />
    </Screen>
  );
}

function ListHeader({ hasClosedShifts }: { hasClosedShifts: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const openShifts = useShop(useShallow(listAccessibleOpenShifts));
  return (
    <View style={styles.header}>
      {openShifts.length > 0 && (
        <View style={styles.openShifts}>
          <SectionHeader title="Open now" trailingText="Net sales so far" />
          <Card isDivided>
            {openShifts.map((shift) => (
              <OpenShiftRow
                key={shift.id}
                shift={shift}
                onPress={() => navigation.navigate('ShiftReport', { shiftId: shift.id })}
              />
            ))}
          </Card>
        </View>
      )}
      {hasClosedShifts && <SectionHeader title="Closed" trailingText="Net sales" />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  openShifts: { gap: spacing.sm },
}));
