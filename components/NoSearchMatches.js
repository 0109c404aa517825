import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

export default function NoSearchMatches(emptyStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.search.emptyTitle')}
      message={t('common.search.emptyMessage')}
      {...emptyStateProps}
    />
  );
}
