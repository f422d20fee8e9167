import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { SectionLabel } from '@/components/SectionLabel';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import { LANGUAGES } from '@/constants/languages';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { translations } from '@/locales/translations';
import { updateSettings } from '@/redux/slices/settingsSlice';

function LanguageRow({
  setting,
  icon,
}: {
  setting: 'appLanguage' | 'emailLanguage';
  icon: IconName;
}): ReactElement {
  const { title, automaticOption } = useText().settings[setting];
  const dispatch = useAppDispatch();
  const { showSheet } = useSheet();
  const selectedValue = useAppSelector((state) => state.settings[setting]);
  const options = [
    { value: null, title: automaticOption },
    ...LANGUAGES.map((language) => ({
      value: language,
      title: translations[language].settings.languageName,
    })),
  ];

  function showOptions(): void {
    showSheet(
      <OptionSheet
        title={title}
        icon={icon}
        options={options}
        selectedValue={selectedValue}
        onSelect={(language) => dispatch(updateSettings({ [setting]: language }))}
      />,
    );
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      detail={options.find(({ value }) => value === selectedValue)?.title}
      onPress={showOptions}
    />
  );
}

export function LanguageSection(): ReactElement {
  return (
    <>
      <SectionLabel label={useText().settings.languageSection} />
      <ListCard>
        <LanguageRow setting="appLanguage" icon="language-outline" />
        <LanguageRow setting="emailLanguage" icon="mail-outline" />
      </ListCard>
    </>
  );
}
