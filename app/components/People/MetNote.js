import { t } from '../../utils/i18n';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { editMetNote } from './MetNoteSheet';

export function MetNote({ met, numberOfLines }) {
  return (
    <Tap
      label={met.note ? t('people.met.editNote', { note: met.note }) : t('people.met.addNote')}
      className="flex-row items-center gap-2.5 rounded-control border border-dashed border-control px-3 py-2"
      onPress={() => editMetNote(met)}>
      <Icon name="edit-3" size={18} tone="quiet" />
      <Text
        variant="small"
        tone={met.note ? 'ink' : 'quiet'}
        numberOfLines={numberOfLines}
        className="flex-1">
        {met.note || t('people.met.addNote')}
      </Text>
    </Tap>
  );
}
