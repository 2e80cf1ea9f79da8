import { useLocalSearchParams } from 'expo-router';

import { EntryFormScreen } from '../../../src/components/entryForm/EntryFormScreen';

export default function EntryFormRoute() {
  const { draftId } = useLocalSearchParams();
  return <EntryFormScreen draftId={draftId} />;
}
