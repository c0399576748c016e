import { useState } from 'react';
import { addStarters } from '../../actions/projects';
import { STARTER_ICONS } from '../../constants/icons';
import { t } from '../../utils/i18n';
import { starterChecklist } from '../../utils/starterChecklist';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function StarterChips({ value, onChange }) {
  const count = value.reduce((sum, id) => sum + starterChecklist(id).tasks.length, 0);
  return (
    <ChipGroup
      multiple
      label={t('starters.label')}
      hint={t('starters.hint', { count })}
      value={value}
      onChange={onChange}
      options={Object.entries(STARTER_ICONS).map(([id, icon]) => ({
        value: id,
        icon,
        title: starterChecklist(id).title,
      }))}
    />
  );
}

export function StarterSheet({ project, onClose }) {
  const [chosen, setChosen] = useState([]);
  const add = () => {
    onClose();
    addStarters(project, chosen);
  };
  return (
    <Sheet
      title={t('starters.add')}
      onClose={onClose}
      footer={
        <Button title={t('starters.confirm')} disabled={chosen.length === 0} onPress={add} />
      }>
      <StarterChips value={chosen} onChange={setChosen} />
      {chosen.map(starterChecklist).map(({ title, tasks }) => (
        <Text key={title} variant="small" tone="quiet">
          <Text variant="smallStrong">{`${title}: `}</Text>
          {tasks.map(([, name]) => name).join(' · ')}
        </Text>
      ))}
    </Sheet>
  );
}
