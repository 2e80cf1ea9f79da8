import { api } from '../api';

export const {
  useListStudentsQuery,
  useCreateStudentMutation,
  useUpdateStudentMutation,
  useSetStudentArchivedMutation,
  useDeleteStudentMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listStudents: build.query({
      query: () => (services) => services.students.list(),
      providesTags: ['Student'],
    }),
    createStudent: build.mutation({
      query: (fields) => (services) => services.students.create(fields),
      invalidatesTags: ['Student', 'Target'],
    }),
    updateStudent: build.mutation({
      query: (fields) => (services) => services.students.update(fields),
      invalidatesTags: ['Student', 'Target'],
    }),
    setStudentArchived: build.mutation({
      query: (fields) => (services) => services.students.setArchived(fields),
      invalidatesTags: ['Student'],
    }),
    deleteStudent: build.mutation({
      query: (id) => (services) => services.students.delete(id),
      invalidatesTags: ['Student', 'Target', 'Entry', 'Absence'],
    }),
  }),
});
