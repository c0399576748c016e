import { useState } from 'react';
import { MAX_MET_NOTE } from '../../../core/records/met.js';
import { metBook } from '../../store/met';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { openDialog } from '../ui/dialogs';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

// Closing saves too: in a crowd, a stray touch on the scrim should not cost the note.
function MetNoteSheet({ met, onClose }) {
  const [note, setNote] = useState(met.note);
  const save = () => {
    if (note !== met.note) metBook.amend(met.id, { note });
    onClose();
  };
  return (
    <Sheet
      title={met.person?.displayName ?? t('people.met.unknown')}
      onClose={save}
      footer={<Button title={t('common.save')} onPress={save} />}>
      <TextField
        autoFocus
        multiline
        label={t('people.met.note')}
        hint={t('people.met.noteHint', { max: MAX_MET_NOTE })}
        placeholder={t('people.met.noteExample')}
        maxLength={MAX_MET_NOTE}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

export const editMetNote = (met) => openDialog(MetNoteSheet, { met });
