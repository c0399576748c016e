import { useState } from 'react';
import { askReminderPermission } from '../../device/reminders';
import { setPreference, THEME_CHOICES, usePreferences } from '../../store/preferences';
import { t } from '../../utils/i18n';
import { ChipGroup } from '../ui/ChipGroup';
import { SwitchRow } from '../ui/MenuRow';
import { Notice } from '../ui/Notice';
import { SettingsGroup } from './SettingsGroup';

const THEME_ICONS = { system: 'smartphone', cream: 'sun', dark: 'moon' };

export function DevicePreferences() {
  const { theme, remindersOn } = usePreferences();
  const [blocked, setBlocked] = useState(false);

  async function switchReminders(on) {
    setPreference('remindersOn', on);
    setBlocked(on && !(await askReminderPermission()));
  }

  return (
    <SettingsGroup title={t('account.settings.device')}>
      <ChipGroup
        className="pb-2 pt-1"
        label={t('account.settings.theme')}
        options={THEME_CHOICES.map((value) => ({
          value,
          title: t(`account.settings.themes.${value}`),
          icon: THEME_ICONS[value],
        }))}
        value={theme}
        onChange={(choice) => setPreference('theme', choice)}
      />
      <SwitchRow
        icon="bell"
        title={t('account.settings.reminders')}
        detail={t('account.settings.remindersDetail')}
        value={remindersOn}
        onChange={switchReminders}
      />
      {blocked && <Notice tone="warn" icon="bell-off" text={t('account.settings.blocked')} />}
    </SettingsGroup>
  );
}
