import { ActivityIndicator } from 'react-native';
import { useLook } from '../../context/LookContext';
import EmptyState from './EmptyState';
import Scroller from './Scroller';
import Unhurried from './Unhurried';

/** Calls its child with a query's data, and shows the wait or the failure until then. */
export default function Loaded({ query, children }) {
  const { colors } = useLook();
  if (query.error) {
    const text = `This could not be loaded. ${query.error.message}`;
    return (
      // A list's page does not scroll by itself.
      <Scroller contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon="alert-circle-outline"
          text={text}
          action={{ label: 'Try again', onPress: query.refetch }}
        />
      </Scroller>
    );
  }
  const wait = (
    <ActivityIndicator
      accessible
      aria-label="Loading"
      color={colors.accentInk}
      size="large"
      style={{ flexGrow: 1, padding: 32 }}
    />
  );
  return query.data === undefined ? wait : <Unhurried meanwhile={wait}>{children(query.data)}</Unhurried>;
}
