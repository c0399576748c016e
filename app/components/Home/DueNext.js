import { useNavigation } from '@react-navigation/native';
import { dueNext } from '../../../core/planning/due';
import { t } from '../../utils/i18n';
import { TaskRow } from '../Task/TaskRow';
import { Notice } from '../ui/Notice';
import { SectionTitle } from '../ui/SectionTitle';
import { View } from '../ui/View';

export function DueNext({ builds }) {
  const navigation = useNavigation();
  const tasks = dueNext(builds);
  const shop = () => navigation.navigate('Shopping');
  return (
    <View>
      <SectionTitle
        title={t('home.dueNext')}
        action={{ icon: 'shopping-cart', title: t('shopping.title'), onPress: shop }}
      />
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length === 0 && <Notice icon="calendar" text={t('home.nothingDue')} />}
    </View>
  );
}
