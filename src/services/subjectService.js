import { CUSTOM_SUBJECT_ICON_NAME } from '../config/defaultSubjects';
import { insertSubjects, listSubjects, updateSubject } from '../db/subjectRepository';
import { AppError, assertValid } from '../domain/errors';
import { getNameKey, getSubjectNameError, normalizeName } from '../domain/names';

/** For a hidden duplicate, details.hiddenSubject lets the form offer to show it again. */
function assertValidName(name, otherSubjects) {
  assertValid({ name: getSubjectNameError(name) });
  const duplicate = otherSubjects.find((other) => getNameKey(other.name) === getNameKey(name));
  if (!duplicate) return;
  const userMessage = duplicate.hidden
    ? `You already have a hidden subject named ${duplicate.name}.`
    : `You already have a subject named ${duplicate.name}.`;
  throw new AppError('DUPLICATE_SUBJECT', `name duplicates subject ${duplicate.id}`, {
    userMessage,
    fieldErrors: { name: userMessage },
    details: { hiddenSubject: duplicate.hidden ? duplicate : null },
  });
}

/** Validates and inserts a custom subject inside the caller's transaction. */
export async function addSubject(connection, device, { name, isCore = false }) {
  const subjects = await listSubjects(connection);
  assertValidName(name, subjects);
  const sortOrder = Math.max(-1, ...subjects.map((other) => other.sortOrder)) + 1;
  const subject = {
    id: device.createId(),
    name: normalizeName(name),
    isDefault: false,
    hidden: false,
    isCore,
    sortOrder,
    accentIndex: sortOrder,
    iconName: CUSTOM_SUBJECT_ICON_NAME,
  };
  await insertSubjects(connection, [subject]);
  return subject;
}

async function listOtherSubjects(connection, id) {
  const subjects = await listSubjects(connection);
  return subjects.filter((subject) => subject.id !== id);
}

export function createSubjectService({ database, device }) {
  return {
    list: () => database.read(listSubjects),

    create: (fields) => database.transact((connection) => addSubject(connection, device, fields)),

    update: ({ id, name, isCore }) =>
      database.transact(async (connection) => {
        assertValidName(name, await listOtherSubjects(connection, id));
        await updateSubject(connection, id, { name: normalizeName(name), isCore });
      }),

    setHidden: ({ id, hidden }) =>
      database.transact(async (connection) => {
        const otherSubjects = await listOtherSubjects(connection, id);
        if (hidden && otherSubjects.every((subject) => subject.hidden)) {
          throw new AppError('LAST_VISIBLE_SUBJECT', `Subject ${id} is the last visible subject`, {
            userMessage: 'A lesson needs a subject. Show or add another one first.',
          });
        }
        await updateSubject(connection, id, { hidden });
      }),
  };
}
