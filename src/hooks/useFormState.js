import { useState } from 'react';

import { collectFieldErrors } from '../domain/errors';
import { useFieldScrolling } from './useFieldScrolling';

/**
 * Holds a form's values, which are primitives, and its errors. Changing a value clears its error;
 * showing errors scrolls to the first. Pass scrollRef to the Screen.
 */
export function useFormState(defaultValues) {
  const [initialValues] = useState(defaultValues);
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [saveError, setSaveError] = useState(null);
  const { scrollRef, trackField, scrollToField } = useFieldScrolling();

  function changeValues(changes) {
    setValues((current) => ({ ...current, ...changes }));
    setErrors((current) =>
      Object.fromEntries(Object.entries(current).filter(([name]) => !(name in changes))),
    );
  }

  /** Shows the messages in fieldErrors and returns true when there are none. */
  function validate(fieldErrors) {
    const messages = collectFieldErrors(fieldErrors);
    setErrors(messages ?? {});
    setSaveError(null);
    if (messages) scrollToField(Object.keys(messages)[0]);
    return messages === null;
  }

  /** Shows a mutation's error at its fields, or as saveError when it names none. */
  function showError({ fieldErrors, userMessage }) {
    if (fieldErrors) validate(fieldErrors);
    else setSaveError(userMessage);
  }

  return {
    values,
    errors,
    saveError,
    hasChanges: Object.keys(values).some((name) => values[name] !== initialValues[name]),
    changeValues,
    validate,
    showError,
    scrollRef,
    scrollToField,
    /** Returns the onLayout handler of the Screen's direct child that holds the named fields. */
    trackFields: (names) => (event) => names.forEach((name) => trackField(name)(event)),
  };
}
