import { useState } from 'react';
import { t } from '../../utils/i18n';
import { optionsFor } from '../../utils/options';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { MenuRow, SwitchRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { View } from '../ui/View';

const MAX_SAMPLE = 40;

function Column({ column, fields, isOpen, onToggle, onChoose }) {
  const title =
    column.heading.slice(0, MAX_SAMPLE) ||
    t('transfer.columns.numbered', { number: column.index + 1 });
  return (
    <View>
      <MenuRow
        title={title}
        detail={column.sample.slice(0, MAX_SAMPLE)}
        aria-expanded={isOpen}
        end={
          <View className="max-w-[45%]">
            <Badge
              text={t(`transfer.columns.field.${column.field}`)}
              tone={column.field === 'ignore' ? 'quiet' : 'accent-ink'}
            />
          </View>
        }
        onPress={onToggle}
      />
      {isOpen && (
        <ChipGroup
          className="pb-3"
          label={t('transfer.columns.holds', { title })}
          options={optionsFor('transfer.columns.field', fields)}
          value={column.field}
          onChange={onChoose}
        />
      )}
    </View>
  );
}

/** Lets the user say how the text is laid out, and what each column of a table holds. */
export function ColumnsSheet({ review, fields, onClose }) {
  const { source, hasHeadings, columns = [] } = review.reading;
  const [openIndex, setOpenIndex] = useState(null);
  const choose = (index, field) => {
    review.setColumn(index, field);
    setOpenIndex(null);
  };
  return (
    <Sheet
      title={t('transfer.columns.title')}
      footer={<Button title={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      <ChipGroup
        label={t('transfer.columns.readAs')}
        options={optionsFor('transfer.columns.source', ['list', 'sheet'])}
        value={source}
        onChange={(chosen) => chosen !== source && review.readAs(chosen)}
      />
      {source === 'sheet' && (
        <View>
          <SwitchRow
            title={t('transfer.columns.hasHeadings')}
            value={hasHeadings}
            onChange={review.setHasHeadings}
          />
          {columns.map((column) => (
            <Column
              key={column.index}
              column={column}
              fields={fields}
              isOpen={openIndex === column.index}
              onToggle={() => setOpenIndex(openIndex === column.index ? null : column.index)}
              onChoose={(field) => choose(column.index, field)}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
