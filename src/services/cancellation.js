import { AppError } from '../domain/errors';

/** Lets the interface paint and take a press, then throws CANCELLED when signal is aborted. */
export async function yieldUnlessAborted(signal) {
  await new Promise((resolve) => setTimeout(resolve, 0));
  if (signal?.aborted) throw new AppError('CANCELLED', 'signal was aborted');
}
