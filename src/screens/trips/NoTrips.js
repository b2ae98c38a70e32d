import { useNavigation } from '@react-navigation/native';
import EmptyState from '../../components/layout/EmptyState';

export default function NoTrips({ isFiltered }) {
  const navigation = useNavigation();
  if (isFiltered)
    return <EmptyState icon="funnel-outline" text="No trips match this filter. Widen it, or clear it." />;
  return (
    <EmptyState
      icon="map-outline"
      text="No trips yet — start one from Record"
      action={{ label: 'Go to Record', kind: 'gold', onPress: () => navigation.navigate('Record') }}
    />
  );
}
