import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';
import SectionTitle from '../../../components/base/SectionTitle.jsx';
import MenuList from '../../../components/layout/MenuList.jsx';
import Screen from '../../../components/layout/Screen.jsx';
import useWorkCounts from '../../../hooks/records/useWorkCounts.js';
import useMenuEntries, {
  UNUSED_SECTION,
} from '../../../hooks/session/useMenuEntries.js';
import useWarehouse from '../../../hooks/session/useWarehouse.js';

const SECTIONS = [
  'decisions',
  'work',
  'records',
  'settings',
  'data',
  UNUSED_SECTION,
];

export default function ManageScreen({navigation}) {
  const {t} = useTranslation('manage');
  const {warehouse} = useWarehouse();
  const entries = useMenuEntries('manageEntries');
  const workCounts = useWorkCounts();

  const buildMenuRow = ({
    icon,
    label,
    description,
    countName,
    screen,
    params,
  }) => ({
    icon,
    label: t(label),
    description: description && t(description),
    count: workCounts[countName],
    onPress: () => navigation.navigate(screen, params),
  });

  return (
    <Screen isFullWidth title={t('title')} subtitle={warehouse.name}>
      {SECTIONS.filter(section =>
        entries.some(entry => entry.section === section),
      ).map(section => (
        <Fragment key={section}>
          <SectionTitle>{t(`sections.${section}`)}</SectionTitle>
          <MenuList
            entries={entries
              .filter(entry => entry.section === section)
              .map(buildMenuRow)}
          />
        </Fragment>
      ))}
    </Screen>
  );
}
