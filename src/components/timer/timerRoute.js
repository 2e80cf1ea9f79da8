import { router } from 'expo-router';

export function openTimer(draftId) {
  router.navigate({ pathname: '/timer', params: { draftId } });
}
