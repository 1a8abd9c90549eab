import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../theme/createStyles';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Applies to the skeleton and the error, for a parent that has no padding. */
  fallbackStyle?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error or data. Loaded data stays visible when a refetch fails. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  fallbackStyle,
  children,
}: QueryContentProps<Data>) {
  const styles = useStyles();
  if (query.data !== undefined) return children(query.data);

  return (
    <View style={[styles.fallback, fallbackStyle]}>
      {query.isError ? (
        <ErrorState
          message="We couldn't read your family's data on this device."
          onRetry={() => query.refetch()}
        />
      ) : (
        skeleton
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  fallback: { flexGrow: 1 },
}));
