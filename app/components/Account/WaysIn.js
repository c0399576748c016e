import { canUsePasskeys } from '../../device/passkeys';
import { useWaysIn } from '../../hooks/useWaysIn';
import { moment } from '../../utils/format';
import { t } from '../../utils/i18n';
import { ask, openDialog } from '../ui/dialogs';
import { IconButton } from '../ui/IconButton';
import { MenuRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { QueryStatus } from '../ui/QueryStatus';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { EmailCodeForm } from './EmailCodeForm';
import { SettingsGroup } from './SettingsGroup';

function EmailSheet({ title, onSave, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <EmailCodeForm
        intro={<Text tone="quiet">{t('account.waysIn.emailIntro')}</Text>}
        onCode={(typed) => onSave(typed).then(onClose)}
      />
    </Sheet>
  );
}

function RemoveButton({ label, onRemove }) {
  async function confirm() {
    const question = { title: label, text: t('account.waysIn.removeText'), danger: true };
    if (await ask({ ...question, yes: t('account.waysIn.remove') })) onRemove();
  }
  return <IconButton kind="plain" icon="trash-2" label={label} onPress={confirm} />;
}

export function WaysIn({ email }) {
  const ways = useWaysIn();
  const passkeys = ways.passkeys.data ?? [];
  const hasSpare = passkeys.length + (email ? 1 : 0) > 1;
  const emailTitle = t(email ? 'account.waysIn.changeEmail' : 'account.waysIn.addEmail');
  const removal = (label, onRemove) =>
    hasSpare && <RemoveButton label={label} onRemove={onRemove} />;
  return (
    <SettingsGroup title={t('account.waysIn.title')}>
      {email && (
        <MenuRow
          icon="mail"
          title={t('account.waysIn.email')}
          detail={email}
          end={removal(t('account.waysIn.removeEmail'), ways.removeEmail)}
        />
      )}
      {passkeys.map(({ id, createdAt, lastUsedAt }) => (
        <MenuRow
          key={id}
          icon="key"
          title={t('account.waysIn.passkey')}
          detail={t(lastUsedAt ? 'account.waysIn.used' : 'account.waysIn.added', {
            added: moment(createdAt),
            used: lastUsedAt && moment(lastUsedAt),
          })}
          end={removal(t('account.waysIn.removePasskey', { added: moment(createdAt) }), () =>
            ways.removePasskey(id)
          )}
        />
      ))}
      <QueryStatus query={ways.passkeys} className="my-1" />
      <MenuRow
        icon={email ? 'edit-2' : 'plus'}
        title={emailTitle}
        detail={email ? undefined : t('account.waysIn.whyEmail')}
        onPress={() => openDialog(EmailSheet, { title: emailTitle, onSave: ways.saveEmail })}
      />
      {canUsePasskeys() && (
        <MenuRow
          icon="plus"
          title={t('account.waysIn.addPasskey')}
          detail={t('account.waysIn.whyPasskey')}
          disabled={ways.busy}
          onPress={ways.addPasskey}
        />
      )}
      {ways.error && <Notice tone="danger" icon="alert-circle" text={ways.error.message} />}
    </SettingsGroup>
  );
}
