import { t } from '../../utils/i18n';
import { Notice } from './Notice';
import { Spinner } from './Spinner';

/** Goes above a query's data: a spinner at first, then nothing, or why it may be out of date. */
export function QueryStatus({ query, className = 'mb-3' }) {
  const error = query.error ?? query.failureReason;
  const offline = query.isPaused || error?.status === 0;
  if (offline || error) {
    const offlineText = t(query.data ? 'common.offlineWithData' : 'common.offline');
    return (
      <Notice
        tone={offline ? 'warn' : 'danger'}
        icon={offline ? 'wifi-off' : 'alert-circle'}
        text={offline ? offlineText : error.message}
        action={{ title: t('common.retry'), onPress: () => query.refetch() }}
        className={className}
      />
    );
  }
  return query.isLoading ? <Spinner /> : null;
}
