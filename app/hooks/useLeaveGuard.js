import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ask } from '../components/ui/dialogs';
import { askBeforeClosing } from '../device/unsavedWork';
import { t } from '../utils/i18n';

export const askToDiscard = () =>
  ask({
    title: t('common.discard.title'),
    text: t('common.discard.text'),
    yes: t('common.discard.yes'),
    no: t('common.discard.no'),
    danger: true,
  });

/** Asks before a screen with unsaved typing closes. Returns `leave`, which closes without asking. */
export function useLeaveGuard(hasTyping) {
  const navigation = useNavigation();
  const leaving = useRef(false);
  useEffect(() => (hasTyping ? askBeforeClosing() : undefined), [hasTyping]);
  usePreventRemove(hasTyping, async ({ data }) => {
    if (leaving.current || (await askToDiscard())) navigation.dispatch(data.action);
  });
  return (go = navigation.goBack) => {
    leaving.current = true;
    go();
  };
}
