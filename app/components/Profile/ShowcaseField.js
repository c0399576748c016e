import { useState } from 'react';
import { useController } from 'react-hook-form';
import { monogramOfBuild } from '../../../core/profiles/monogram';
import { MAX_PROFILE } from '../../../core/profiles/schemas';
import { useOwnProjects } from '../../hooks/useShowcase';
import { t } from '../../utils/i18n';
import { BuildName } from '../Project/BuildName';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { List } from '../ui/List';
import { SectionTitle } from '../ui/SectionTitle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { View } from '../ui/View';
import { PictureTile } from './PictureTile';

const max = MAX_PROFILE.showcase;
const COVER = { width: 44, height: 44, borderRadius: 14 };

function BuildRow({ project, children, ...card }) {
  return (
    <Card
      small
      className={`mb-2 flex-row items-center gap-3 ${card.disabled ? 'opacity-50' : 'opacity-100'}`}
      {...card}>
      <PictureTile
        imageKey={project.coverKey}
        monogram={monogramOfBuild(project)}
        letterSize={18}
        style={COVER}
      />
      <BuildName project={project} variant="strong" className="flex-1" />
      {children}
    </Card>
  );
}

function BuildPicker({ projects, chosen, onToggle, onClose }) {
  const renderItem = ({ item }) => {
    const isChosen = chosen.includes(item);
    return (
      <BuildRow
        project={item}
        role="checkbox"
        label={item.character}
        aria-checked={isChosen}
        disabled={!isChosen && chosen.length >= max}
        onPress={() => onToggle(item)}>
        <Icon
          name={isChosen ? 'check-circle' : 'circle'}
          size={24}
          tone={isChosen ? 'accent-ink' : 'quiet'}
        />
      </BuildRow>
    );
  };
  return (
    <Sheet
      holdsList
      title={t('profile.form.chosen', { chosen: chosen.length, max })}
      footer={<Button title={t('profile.form.done')} onPress={onClose} />}
      onClose={onClose}>
      <List data={projects} extraData={chosen} renderItem={renderItem} />
    </Sheet>
  );
}

export function ShowcaseField({ control }) {
  const { field, fieldState } = useController({ control, name: 'showcaseProjectIds' });
  const [isPicking, setPicking] = useState(false);
  const projects = useOwnProjects();
  const chosen = field.value.flatMap((id) => projects.find((project) => project.id === id) ?? []);
  const toggle = (project) => {
    const next = chosen.includes(project)
      ? chosen.filter((other) => other !== project)
      : [...chosen, project];
    field.onChange(next.map(({ id }) => id));
  };
  return (
    <Field error={fieldState.error?.message}>
      <View>
        <SectionTitle title={t('profile.form.showcase')} />
        <Text variant="small" tone="quiet" className="mb-1.5">
          {t(projects.length > 0 ? 'profile.form.showcaseHint' : 'profile.form.showcaseNone', {
            max,
          })}
        </Text>
      </View>
      {chosen.map((project) => (
        <BuildRow key={project.id} project={project}>
          <IconButton
            kind="plain"
            icon="x"
            label={t('profile.form.hideBuild', { character: project.character })}
            onPress={() => toggle(project)}
          />
        </BuildRow>
      ))}
      {projects.length > 0 && (
        <Button
          kind="outline"
          icon="plus"
          title={t('profile.form.chooseBuilds')}
          onPress={() => setPicking(true)}
        />
      )}
      {isPicking && (
        <BuildPicker
          projects={projects}
          chosen={chosen}
          onToggle={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
