import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { costAsTyped, priceForm } from '../../../core/planning/forms';
import { changeTask } from '../../actions/tasks';
import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { AmountField } from '../Task/AmountField';
import { FormSheet } from '../ui/FormSheet';

export function PriceSheet({ task, currency, onClose }) {
  const reading = { stored: task.cost, storedCurrency: currency, currency, locale };
  const form = useForm({
    defaultValues: { cost: costAsTyped(task, currency, locale) },
    resolver: zodResolver(priceForm(reading)),
  });
  const save = form.handleSubmit((changes) => {
    onClose();
    changeTask(task, changes);
  });
  return (
    <FormSheet title={task.title} form={form} onSave={save} onClose={onClose}>
      <AmountField
        control={form.control}
        name="cost"
        label={t('shopping.price')}
        reading={reading}
        blankHint={t('task.costHint')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </FormSheet>
  );
}
