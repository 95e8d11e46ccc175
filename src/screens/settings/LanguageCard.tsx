import type { ReactElement } from 'react';
import { LANGUAGES, type Language } from '../../domain/languages';
import { useLocalization } from '../../i18n/localization';
import { useActions, useAppState } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { ChoiceGroup } from '../../ui/ChipGroup';

/** Each language is named in itself, so that a user can always find their own. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  es: 'Español',
  zh: '简体中文',
};

export function LanguageCard(): ReactElement {
  const { t } = useLocalization();
  const { updateSettings } = useActions();
  const setting = useAppState((state) => state.user.settings.language);
  return (
    <Card>
      <ChoiceGroup<Language | 'auto'>
        label={t('settings.language')}
        choices={[
          { value: 'auto', label: t('common.auto') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={setting}
        onChange={(language) => updateSettings({ language })}
      />
    </Card>
  );
}
