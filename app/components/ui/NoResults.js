import { t } from '../../utils/i18n';
import { EmptyState } from './EmptyState';

/** For a list that has things in it, none of which match. */
export function NoResults({ onClear }) {
  return (
    <EmptyState
      small
      title={t('common.noResults.title')}
      text={t('common.noResults.text')}
      action={{ kind: 'outline', title: t('common.noResults.action'), onPress: onClear }}
    />
  );
}
