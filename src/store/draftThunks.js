import { nanoid } from '@reduxjs/toolkit';

import { convertToLessonHours, getElapsedSeconds } from '../domain/timer';
import {
  draftRemoved,
  draftStarted,
  draftTimed,
  hasUnsavedChanges,
  selectDraft,
  selectUntimedDraft,
} from './draftsSlice';
import { selectStudentId } from './selectionSlice';
import { runService } from './serviceThunk';
import { selectToday } from './sessionSlice';
import { selectTimer, timerCleared } from './timerSlice';

const EMPTY_VALUES = { subjectId: null, hours: '', notes: '', isAwayFromHome: false, photos: [] };

/** Starts a draft and returns its id. A draft with unsaved changes is resumed, never replaced. */
function startDraft({ values, entryId, isDateChosen }) {
  return (dispatch, getState) => {
    const openDraft = selectUntimedDraft(getState());
    if (openDraft && hasUnsavedChanges(openDraft)) return openDraft.id;

    const id = openDraft?.id ?? nanoid();
    dispatch(draftStarted({ id, entryId, values: { ...EMPTY_VALUES, ...values }, isDateChosen }));
    return id;
  };
}

/**
 * Starts a new lesson and resolves to { data: draftId } or { error }. Every key is optional; the
 * students default to the switcher's, or under All to those of the last lesson.
 */
export function startNewDraft({
  studentIds,
  subjectId = null,
  hours = '',
  date,
  isAwayFromHome = false,
}) {
  return (dispatch, getState) =>
    dispatch(
      runService(async (services) => {
        const initialDate = date ?? selectToday(getState());
        const choice = { studentIds, selectedId: selectStudentId(getState()), date: initialDate };
        const values = {
          studentIds: await services.drafts.listInitialStudentIds(choice),
          subjectId,
          hours: String(hours),
          date: initialDate,
          isAwayFromHome,
        };
        return dispatch(startDraft({ values, isDateChosen: date !== undefined }));
      }),
    );
}

export function startEditDraft({
  id,
  studentId,
  subjectId,
  hours,
  date,
  notes,
  isAwayFromHome,
  photos,
}) {
  const values = {
    studentIds: [studentId],
    subjectId,
    hours: String(hours),
    date,
    notes,
    isAwayFromHome,
    photos,
  };
  return startDraft({ entryId: id, values, isDateChosen: true });
}

/** Ends a draft, saved or not: removes it with its own photo files. */
export function endDraft(id) {
  return (dispatch, getState, services) => {
    const { photos } = selectDraft(getState(), id).values;
    dispatch(draftRemoved(id));
    return services.drafts.removePhotos(photos);
  };
}

/** Follows "Save and add another": ends the draft and starts one with its students and date. */
export function restartDraft(id) {
  return (dispatch, getState) => {
    const {
      values: { studentIds, date },
      isDateChosen,
    } = selectDraft(getState(), id);
    dispatch(endDraft(id));
    dispatch(draftStarted({ id, values: { ...EMPTY_VALUES, studentIds, date }, isDateChosen }));
  };
}

/** Stops the timer at timestamp now and fills the hours of its draft. */
export function stopTimer(now) {
  return (dispatch, getState) => {
    const timer = selectTimer(getState());
    if (!timer) return;
    const result = convertToLessonHours(getElapsedSeconds(timer, now));
    dispatch(draftTimed({ id: timer.draftId, startedOn: timer.startedOn, ...result }));
    dispatch(timerCleared());
  };
}
