import { press, typeText } from './renderApp';

/** Completes the first step of onboarding. */
export async function enterStudent(name = 'Ada') {
  await typeText('Student’s name', name);
  await press('Continue');
}

export async function chooseState(stateName) {
  await press(/^State,/);
  await typeText('Search states', stateName);
  await press(new RegExp(`^${stateName},`), 'radio');
}
