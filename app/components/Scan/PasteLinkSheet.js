import { useState } from 'react';
import { readClipboard } from '../../device/scanner';
import { readLink } from '../../hooks/useScanning';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function PasteLinkSheet({ onLink, onClose }) {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState();

  function submit(text) {
    setTyped(text);
    if (!readLink(text).shareSlug) {
      return setError(t(text.trim() ? 'scan.paste.foreign' : 'scan.paste.empty'));
    }
    onClose();
    return onLink(text);
  }

  const paste = () => readClipboard().then(submit, () => setError(t('scan.paste.noClipboard')));
  const footer = (
    <>
      <Button title={t('scan.paste.submit')} onPress={() => submit(typed)} />
      <Button kind="outline" icon="clipboard" title={t('scan.paste.clipboard')} onPress={paste} />
    </>
  );
  return (
    <Sheet title={t('scan.paste.title')} onClose={onClose} footer={footer}>
      <TextField
        label={t('scan.paste.label')}
        hint={t('scan.paste.hint')}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
        onSubmitEditing={() => submit(typed)}
      />
    </Sheet>
  );
}
