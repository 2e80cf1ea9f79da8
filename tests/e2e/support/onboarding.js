import { pressButton } from './preview';

/** Completes the first step of onboarding. */
export async function enterStudent(page, name) {
  await page.getByLabel('Student’s name').fill(name);
  await pressButton(page, 'Continue');
}

export async function chooseState(page, stateName) {
  await pressButton(page, /^State,/);
  await page.getByLabel('Search states').fill(stateName);
  await page.getByRole('radio', { name: stateName }).click();
}
