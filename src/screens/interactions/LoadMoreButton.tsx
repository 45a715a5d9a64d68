import { useTranslation } from 'react-i18next';

import { Button } from '../../components';

interface LoadMoreButtonProps {
  /** The result of an infinite query hook. */
  query: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

export function LoadMoreButton({ query }: LoadMoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="secondary"
      size="medium"
      label={t('common.actions.loadMore')}
      isLoading={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
