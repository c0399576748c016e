import { locale } from '../../utils/format';
import { t } from '../../utils/i18n';
import { CurrencyField } from '../Project/CurrencyField';
import { AmountField } from '../Task/AmountField';
import { Bound } from '../ui/Bound';
import { FormText } from '../ui/TextField';
import { View } from '../ui/View';

export function NewProjectFields({ form: { control }, currency }) {
  return (
    <>
      <FormText
        control={control}
        name="character"
        label={t('project.field.character')}
        autoCapitalize="words"
      />
      <View className="flex-row gap-3">
        <AmountField
          control={control}
          name="budget"
          label={t('project.field.budget')}
          reading={{ currency, locale }}
          className="flex-[3]"
        />
        <Bound as={CurrencyField} control={control} name="currency" className="flex-[2]" />
      </View>
    </>
  );
}
