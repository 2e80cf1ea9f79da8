import { api } from '../api';

export const {
  useGetBackupStatusQuery,
  useGetBackupReminderQuery,
  useDismissBackupReminderMutation,
  useShareBackupMutation,
  useConfirmBackupSavedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getBackupStatus: build.query({
      query: () => (services) => services.backup.getStatus(),
      providesTags: ['Absence', 'Entry', 'SchoolYear', 'Settings', 'Student'],
    }),
    getBackupReminder: build.query({
      query: (today) => (services) => services.backup.getReminder(today),
      providesTags: ['Entry', 'Settings'],
    }),
    dismissBackupReminder: build.mutation({
      query: () => (services) => services.backup.dismissReminder(),
      invalidatesTags: ['Settings'],
    }),
    shareBackup: build.mutation({
      query: (backup) => (services) => services.backup.share(backup),
    }),
    confirmBackupSaved: build.mutation({
      query: (backup) => (services) => services.backup.confirmSaved(backup),
      invalidatesTags: ['Settings'],
    }),
  }),
});
