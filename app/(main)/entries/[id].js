import { useLocalSearchParams } from 'expo-router';

import { EntryDetailScreen } from '../../../src/components/entryDetail/EntryDetailScreen';

export default function EntryDetailRoute() {
  const { id } = useLocalSearchParams();
  return <EntryDetailScreen entryId={id} />;
}
