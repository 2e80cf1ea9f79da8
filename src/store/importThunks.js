import { api } from './api';
import { runService } from './serviceThunk';

const IMPORTED_TAGS = ['Entry', 'SchoolYear', 'Settings', 'Student', 'Subject', 'Target'];

/** A thunk and not a mutation, whose arguments and result the store would keep. */
export function saveImport(entries) {
  return async (dispatch) => {
    const result = await dispatch(runService((services) => services.import.save(entries)));
    if (!result.error) dispatch(api.util.invalidateTags(IMPORTED_TAGS));
    return result;
  };
}
