import { createSlice } from '@reduxjs/toolkit';

import { recordsReplaced } from './sessionSlice';

/** studentId null means All; schoolYearId null means the active year. */
const initialState = { studentId: null, schoolYearId: null };

export const selectionSlice = createSlice({
  name: 'selection',
  initialState,
  reducers: {
    studentSelected(state, { payload: studentId }) {
      state.studentId = studentId;
    },
    schoolYearSelected(state, { payload: schoolYearId }) {
      state.schoolYearId = schoolYearId;
    },
  },
  extraReducers: (builder) => builder.addCase(recordsReplaced, () => initialState),
  selectors: {
    selectStudentId: (state) => state.studentId,
    selectSchoolYearId: (state) => state.schoolYearId,
  },
});

export const { schoolYearSelected, studentSelected } = selectionSlice.actions;
export const { selectSchoolYearId, selectStudentId } = selectionSlice.selectors;
