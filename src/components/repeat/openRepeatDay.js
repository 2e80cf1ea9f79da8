import { router } from 'expo-router';

export function openRepeatDay(sourceDate) {
  router.navigate({ pathname: '/repeat', params: { sourceDate } });
}
