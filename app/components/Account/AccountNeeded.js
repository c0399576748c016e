import { useAccountGate } from '../../hooks/useAccountGate';
import { t } from '../../utils/i18n';
import { EmptyState } from '../ui/EmptyState';

/** Stands in for something that only an account has. `text` says what it would give. */
export function AccountNeeded({
  title = t('account.needed.title'),
  text = t('account.needed.text'),
}) {
  const withAccount = useAccountGate();
  const action = { title: t('account.create'), onPress: () => withAccount() };
  return <EmptyState mood="happy" title={title} text={text} action={action} />;
}
