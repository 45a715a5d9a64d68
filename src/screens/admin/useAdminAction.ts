import { useToast } from '../../components';
import { useErrorMessage, useSyncRefresh } from '../../hooks';

/** The result of an RTK Query mutation trigger. */
export interface PendingRequest<Result = unknown> {
  unwrap(): Promise<Result>;
}

/** Returns a function that awaits a row's action, pulls its result and reports it in a toast. */
export function useAdminAction() {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const pullChanges = useSyncRefresh();

  async function runAction(request: PendingRequest, message: string, onUndo?: () => void) {
    try {
      await request.unwrap();
      await pullChanges();
      showToast({ message, onUndo });
    } catch (error) {
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    }
  }
  return runAction;
}
