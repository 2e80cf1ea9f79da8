import { createApi } from '@reduxjs/toolkit/query/react';

import { AppError, logError } from '../domain/errors';

const UNEXPECTED_ERROR_MESSAGE =
  'Something went wrong, and nothing was changed. Check that your phone has free storage, then try again.';

/** Converts a thrown value to { code, userMessage, fieldErrors, details }, as screens receive it. */
export function serializeError(error) {
  if (error instanceof AppError) {
    const { code, userMessage, fieldErrors, details } = error;
    return { code, userMessage, fieldErrors, details };
  }
  logError('Service call', error);
  return { code: 'UNEXPECTED', userMessage: UNEXPECTED_ERROR_MESSAGE };
}

/** An endpoint's `query` returns a function of the services, which this base query calls. */
async function callServices(call, { extra: services }) {
  try {
    return { data: (await call(services)) ?? null };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Each file in endpoints/ injects the endpoints of one service. */
export const api = createApi({
  baseQuery: callServices,
  tagTypes: ['Absence', 'Entry', 'SchoolYear', 'Settings', 'Student', 'Subject', 'Target'],
  endpoints: () => ({}),
});
