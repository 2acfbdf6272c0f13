import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { connectionState, useIsOffline } from '@/api/connection';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { icons } from '@/ui/icons';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';

type FailureProps = {
  /** What failed to load, as it reads within a sentence: "the forecast". */
  subject: string;
  query: { isFetching: boolean; refetch: () => unknown };
};

/** The line in a card whose data failed to load. Without a network it omits Retry: reconnecting refetches. */
export function InlineFailure({ subject, query }: FailureProps): ReactNode {
  const { isDeviceConnected } = useSnapshot(connectionState);
  if (!isDeviceConnected) return <Text color="textSecondary">Can’t load {subject} offline.</Text>;
  return (
    <Row isSpread>
      <Text color="notice" style={styles.message}>
        Couldn’t load {subject}.
      </Text>
      <TextButton
        label={query.isFetching ? 'Retrying…' : 'Retry'}
        aria-label={`Retry ${subject}`}
        disabled={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Row>
  );
}

/** Fills a screen that has nothing to show, because its request failed and nothing is cached. */
export function ScreenFailure({ subject, query }: FailureProps): ReactNode {
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon={isOffline ? icons.offline : icons.warning}
      title={isOffline ? 'Offline' : `Couldn’t load ${subject}`}
      message={
        isOffline
          ? `This phone has no copy of ${subject} yet. It loads as soon as you’re back online.`
          : 'Something went wrong on our side. Try again in a moment.'
      }
    >
      <Button label="Retry" isBusy={query.isFetching} onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ message: { flex: 1, minWidth: '55%' } });
