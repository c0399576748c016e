import { askToDiscard } from '../../hooks/useLeaveGuard';
import { t } from '../../utils/i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** A sheet for a small react-hook-form form. It asks before typing is lost. */
export function FormSheet({ form, onSave, onClose, ...sheet }) {
  const { isDirty } = form.formState;
  const close = async () => {
    if (!isDirty || (await askToDiscard())) onClose();
  };
  return (
    <Sheet
      onClose={close}
      footer={<Button title={t('common.save')} onPress={onSave} />}
      {...sheet}
    />
  );
}
