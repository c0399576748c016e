import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';

/** The foot of a paged list. Scrolling loads the next page, and this is there for when that fails. */
export function MorePages({ title = t('feed.older'), query, onPress }) {
  if (!query.hasNextPage) return null;
  return <Button kind="plain" title={title} busy={query.isFetchingNextPage} onPress={onPress} />;
}
