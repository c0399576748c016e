import { useNavigation } from '@react-navigation/native';
import { startProject } from '../../actions/projects';
import { useStash } from '../../hooks/useStash';
import { t } from '../../utils/i18n';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For when nothing is active: a first visit, or everything is archived. */
export function NoProjects() {
  const navigation = useNavigation();
  const state = useStash((stash) => (stash.list('project').length === 0 ? 'first' : 'next'));
  return (
    <EmptyState
      mood="happy"
      title={t(`project.none.${state}.title`)}
      text={t(`project.none.${state}.text`)}
      action={{ icon: 'plus', title: t(`project.none.${state}.action`), onPress: startProject }}>
      <Button
        kind="plain"
        icon="clipboard"
        title={t('project.none.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
