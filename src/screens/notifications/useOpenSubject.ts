import type { Notification } from '../../features/notifications/notificationFilter';
import { useAppNavigation } from '../../navigation';
import type { AccountTab } from '../accounts/detail/AccountTabs';

/** Returns a function that opens the record that a notification is about, if it has one. */
export function useOpenSubject(): (notification: Notification) => void {
  const navigation = useAppNavigation();
  const openAccount = (accountId: unknown, tab?: AccountTab) =>
    typeof accountId === 'string'
      ? navigation.navigate('AccountDetail', { accountId, tab })
      : navigation.navigate('Accounts');

  return ({ type, subjectType, subjectId, params }) => {
    switch (subjectType) {
      case 'account':
        return openAccount(subjectId, type === 'insight' ? 'insights' : undefined);
      case 'insight':
        return openAccount(params.accountId, 'insights');
      case 'photo':
        return openAccount(params.accountId, 'shelf');
      case 'visit':
        return subjectId && navigation.navigate('Visit', { visitId: subjectId });
      case 'objective':
        return subjectId
          ? navigation.navigate('Objective', { objectiveId: subjectId })
          : navigation.navigate('Objectives');
      case 'survey':
        return navigation.navigate('SurveyReports', { surveyId: subjectId ?? undefined });
      case 'document':
        return subjectId && navigation.navigate('DocumentViewer', { documentId: subjectId });
      case 'import':
        return subjectId && navigation.navigate('Import', { importId: subjectId });
      case 'user':
        return navigation.navigate('AdminUsers');
    }
  };
}
