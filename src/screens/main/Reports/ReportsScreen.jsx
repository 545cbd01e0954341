import {groupBy} from 'es-toolkit';
import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useVisibleEntries from '../../../hooks/session/useVisibleEntries.js';

const SECTIONS = ['orders', 'stock', 'monthEnd'];

export default function ReportsScreen({navigation}) {
  const {t} = useTranslation('reports');
  const entriesBySection = groupBy(
    useVisibleEntries('reportEntries'),
    entry => entry.section,
  );
  return (
    <Screen isFullWidth title={t('title')}>
      {SECTIONS.filter(section => entriesBySection[section]).map(section => (
        <Fragment key={section}>
          <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
          <MenuList
            entries={entriesBySection[section].map(({name, icon, screen}) => ({
              icon,
              label: t(`reports.${name}.title`),
              description: t(`reports.${name}.description`),
              onPress: () => navigation.navigate(screen),
            }))}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
