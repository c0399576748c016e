import { useState } from 'react';
import { fold } from '../../../core/planning/fold';
import { t } from '../../utils/i18n';
import { openDialog } from './dialogs';
import { Field, fieldBox } from './Field';
import { Icon } from './Icon';
import { List } from './List';
import { MenuRow } from './MenuRow';
import { SearchPill } from './SearchPill';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

const valueOf = (option) => option.value;

function PickerSheet({ title, options, value, onChange, onClose }) {
  const [query, setQuery] = useState('');
  const matches = options.filter((option) =>
    fold(`${option.title} ${option.detail ?? ''}`).includes(fold(query.trim()))
  );
  const choose = (option) => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <SearchPill
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        className="mx-4"
      />
      <List
        data={matches}
        keyExtractor={valueOf}
        renderItem={({ item }) => (
          <MenuRow
            title={item.title}
            detail={item.detail}
            end={item.value === value ? <Icon name="check" tone="accent-ink" /> : null}
            onPress={() => choose(item)}
          />
        )}
        ListEmptyComponent={
          <Text tone="quiet" className="py-6 text-center">
            {t('common.noMatch', { query })}
          </Text>
        }
      />
    </Sheet>
  );
}

/** A field that opens a searchable list. `options` are `{ value, title, detail? }`. */
export function Picker({ label, options, value, onChange, disabled, ...field }) {
  const shown = options.find((option) => option.value === value)?.title ?? value;
  return (
    <Field label={label} {...field}>
      <Tap
        label={`${label}: ${shown}`}
        disabled={disabled}
        className={`${fieldBox(field.error)} flex-row items-center gap-1`}
        onPress={() => openDialog(PickerSheet, { title: label, options, value, onChange })}>
        <Text numberOfLines={1} className="shrink grow">
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} tone="quiet" />
      </Tap>
    </Field>
  );
}
