import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  /** Shown when the read gives null, such as "This walk was deleted." */
  missing?: string;
  children: (data: NonNullable<T>) => ReactNode;
}

/** Shows a spinner, a failure with a retry, or what was read. */
export function Loaded<T>({ query, missing, children }: LoadedProps<T>): ReactElement {
  if (query.isPending) return <ActivityIndicator aria-label="Loading" style={styles.spinner} />;
  if (query.isError)
    return (
      <EmptyState icon="alert-outline" title="This could not be opened" text={query.error.message}>
        <ActionButton onPress={() => void query.refetch()}>Try again</ActionButton>
      </EmptyState>
    );
  if (query.data === null || query.data === undefined)
    return <EmptyState icon="map-marker-question-outline" title={missing ?? 'Nothing is here.'} />;
  return <>{children(query.data)}</>;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 32 } });
