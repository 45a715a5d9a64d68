import type { Notification } from '../../features/notifications/notificationFilter';
import { useAppNavigation } from '../../navigation';

/** Returns a function that opens the record that a notification is about, if it has one. */
export function useOpenSubject(): (notification: Notification) => void {
  const navigation = useAppNavigation();
  return ({ type, subjectType, subjectId, params }) => {
    const accountId = subjectType === 'account' ? subjectId : params.accountId;
    switch (subjectType) {
      case 'account':
      case 'insight':
      case 'photo': {
        const tab = subjectType === 'photo' ? 'shelf' : type === 'insight' ? 'insights' : undefined;
        return typeof accountId === 'string'
          ? navigation.navigate('AccountDetail', { accountId, tab })
          : navigation.navigate('Insights');
      }
      case 'visit':
        return subjectId && navigation.navigate('Visit', { visitId: subjectId });
      case 'objective':
        return navigation.navigate('Objectives');
      case 'survey':
        return navigation.navigate('SurveyReports');
      case 'document':
        return subjectId && navigation.navigate('DocumentViewer', { documentId: subjectId });
      case 'import':
        return subjectId && navigation.navigate('Import', { importId: subjectId });
      case 'user':
        return navigation.navigate('AdminUsers');
    }
  };
}
