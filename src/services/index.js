import { Mutex } from 'async-mutex';

import { createAbsenceService } from './absenceService';
import { createBackupService } from './backupService';
import { createDraftService } from './draftService';
import { createEntryLogService } from './entryLogService';
import { createEntryService } from './entryService';
import { createImportService } from './importService';
import { createLockService } from './lockService';
import { createOnboardingService } from './onboardingService';
import { createPlanService } from './planService';
import { createProgressService } from './progressService';
import { createRepeatService } from './repeatService';
import { createReportService } from './reportService';
import { createRestoreService } from './restoreService';
import { createSchoolYearService } from './schoolYearService';
import { createSettingsService } from './settingsService';
import { createStorageService } from './storageService';
import { createStudentService } from './studentService';
import { createSubjectService } from './subjectService';
import { createSuggestionService } from './suggestionService';
import { createTargetService } from './targetService';

export function createServices({ database, device }) {
  // photoMutex is held from writing a photo file until its row commits, and by whatever deletes
  // files without a row. Acquire it before the database, never inside a transaction.
  const context = { database, device, photoMutex: new Mutex() };
  return {
    absences: createAbsenceService(context),
    backup: createBackupService(context),
    drafts: createDraftService(context),
    entries: createEntryService(context),
    entryLog: createEntryLogService(context),
    import: createImportService(context),
    lock: createLockService(context),
    onboarding: createOnboardingService(context),
    plan: createPlanService(context),
    progress: createProgressService(context),
    repeat: createRepeatService(context),
    reports: createReportService(context),
    restore: createRestoreService(context),
    schoolYears: createSchoolYearService(context),
    settings: createSettingsService(context),
    storage: createStorageService(context),
    students: createStudentService(context),
    subjects: createSubjectService(context),
    suggestions: createSuggestionService(context),
    targets: createTargetService(context),
  };
}
