import { shortMoney } from '../../utils/format';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { View } from '../ui/View';

// A fixed height keeps the error and the buttons in sight under a long list.
const LIST_BOX = { height: 260 };

export function ImportSource({ input, project, currency }) {
  const [wig, fabric] = [48_000, 9000].map((mils) => shortMoney(mils, currency));
  const way = (name, icon, onPress) => (
    <Button
      kind="outline"
      className="grow"
      icon={icon}
      title={t(`transfer.import.from.${name}`)}
      busy={input.busy === name}
      onPress={onPress}
    />
  );
  return (
    <Screen
      header={<Header title={t('transfer.import.title')} subtitle={project?.character} />}
      footer={
        <Button
          title={t('transfer.import.preview')}
          busy={input.busy === 'typed'}
          onPress={input.readTyped}
        />
      }>
      <Scroll>
        <Text tone="quiet">{t('transfer.import.intro')}</Text>
        <View className="flex-row flex-wrap gap-2">
          {!input.typed && way('clipboard', 'clipboard', input.readClipboard)}
          {way('file', 'file-text', input.readFile)}
        </View>
        <TextField
          label={t('transfer.import.field')}
          placeholder={t('transfer.import.example', { wig, fabric })}
          hint={t('transfer.import.hint')}
          error={input.error}
          value={input.typed}
          onChangeText={input.type}
          multiline
          autoCorrect={false}
          style={LIST_BOX}
        />
      </Scroll>
    </Screen>
  );
}
