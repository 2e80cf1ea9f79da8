/**
 * A refusal that the interface can explain. `message` is for developers; `userMessage` and the
 * values of `fieldErrors` are shown to the parent. `details` holds serializable context.
 */
export class AppError extends Error {
  constructor(code, message, { userMessage, fieldErrors, details, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
    this.fieldErrors = fieldErrors;
    this.details = details;
  }
}

/** Returns the entries of fieldErrors that hold a message, or null when none does. */
export function collectFieldErrors(fieldErrors) {
  const entries = Object.entries(fieldErrors).filter(([, message]) => message);
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Throws an INVALID_INPUT error when any value of fieldErrors is a message. */
export function assertValid(fieldErrors) {
  const errors = collectFieldErrors(fieldErrors);
  if (errors) {
    throw new AppError('INVALID_INPUT', `Invalid fields: ${Object.keys(errors).join(', ')}`, {
      userMessage: Object.values(errors)[0],
      fieldErrors: errors,
    });
  }
}

/** Returns record, or throws a NOT_FOUND error when it is null or undefined. */
export function requireRecord(record, tableName, id) {
  if (!record) {
    throw new AppError('NOT_FOUND', `No row in ${tableName} has id ${id}`, {
      userMessage: 'This record is no longer on this phone.',
    });
  }
  return record;
}

/** Reports a failure of optional work, such as clean-up, that must not interrupt the caller. */
export function logError(operationName, error) {
  console.warn(`${operationName} failed`, error);
}
