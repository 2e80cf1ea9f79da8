import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useSubmit } from '../../hooks/useSubmit';
import { useWaitUntilUncovered } from '../../hooks/useWaitUntilUncovered';
import { runService } from '../../store/serviceThunk';
import { openPaywall } from '../ui/navigation';
import { useToast } from '../ui/ToastProvider';

/**
 * Creates a report and opens the share sheet. outcome is null, { error } after a failure, or
 * { files } while the parent shares them one at a time.
 */
export function useReportCreation() {
  const dispatch = useDispatch();
  const waitUntilUncovered = useWaitUntilUncovered();
  const showToast = useToast();
  const { progress, run, cancel } = useCancellableTask();
  const [outcome, setOutcome] = useState(null);
  const [isCancelling, setIsCancelling] = useState(false);

  // Android rejects a second call while its share sheet is open.
  const [shareFile] = useSubmit(async (file) => {
    await waitUntilUncovered();
    const { error } = await dispatch(runService((services) => services.reports.share(file)));
    if (error) showToast('Your report is made, but sharing didn’t open. Try again.', 'error');
  });

  async function createReport(request) {
    setOutcome(null);
    setIsCancelling(false);
    const {
      data: files,
      error,
      isCancelled,
    } = await run((services, options) => services.reports.create(request, options));
    if (isCancelled) return;
    if (error?.code === 'PAID_PLAN_REQUIRED') openPaywall('reports');
    else if (error) setOutcome({ error });
    else if (files.length > 1) setOutcome({ files });
    else await shareFile(files[0]);
  }

  // A print cannot be interrupted, so the dialog stays until the current one ends.
  function cancelReport() {
    setIsCancelling(true);
    cancel();
  }

  return {
    progress: progress && isCancelling ? { ...progress, label: 'Stopping…' } : progress,
    outcome,
    createReport,
    shareFile,
    cancelReport,
    clearOutcome: () => setOutcome(null),
  };
}
