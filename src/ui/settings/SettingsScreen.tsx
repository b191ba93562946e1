import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { baseFormats } from '../../domain/session/model';
import { deleteAllData } from '../../state/deleteAllData';
import { attempt } from '../../state/errors';
import { changeSettings, languages, type Settings } from '../../state/settings';
import { ListRow } from '../components/ListRow';
import { Page, Section } from '../components/Page';
import { useApp } from '../context';
import { PrivacySection } from './PrivacySection';
import { ThemePicker } from './ThemePicker';

interface ChoiceProps<Key extends keyof Settings> {
  title: string;
  setting: Key;
  options: readonly Settings[Key][];
  nameOf: (option: Settings[Key]) => string;
}

function Choice<Key extends keyof Settings>({ title, setting, options, nameOf }: ChoiceProps<Key>): ReactNode {
  const app = useApp();
  const chosen = useStore(app.settings, (settings) => settings[setting]);
  const items = options.map((option) => ({
    title: nameOf(option),
    checked: option === chosen,
    run: () => changeSettings(app, { [setting]: option }),
  }));
  return (
    <ListRow
      title={title}
      detail={nameOf(chosen)}
      endIcon="chevronRight"
      onPress={(anchor) => void app.screens.show('menu', { title, items, anchor })}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <Section title={t('settings.theme')}>
        <ThemePicker />
      </Section>
      <Section title={t('settings.display')}>
        <Choice
          title={t('settings.language')}
          setting="language"
          options={[null, ...languages]}
          nameOf={(lng) => (lng ? t('settings.languageName', { lng }) : t('settings.deviceLanguage'))}
        />
        <Choice
          title={t('settings.defaultFormat')}
          setting="defaultFormat"
          options={baseFormats}
          nameOf={(format) => t(`settings.formats.${format}`)}
        />
      </Section>
      <PrivacySection />
      <Section>
        <ListRow
          title={t('settings.licences')}
          icon="info"
          endIcon="chevronRight"
          onPress={() => void app.screens.show('licences', {})}
        />
        <ListRow
          title={t('settings.deleteAll.title')}
          icon="trash2"
          tone="danger"
          onPress={() => void attempt(app, () => deleteAllData(app))}
        />
      </Section>
    </Page>
  );
}
