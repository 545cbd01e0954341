import {useTranslation} from 'react-i18next';
import Card from '../../../components/base/Card.jsx';
import {joinDetails} from '../../../utils/format.js';

export default function FileCard({file, layout, children}) {
  const {t} = useTranslation('exchange');
  return (
    <Card
      title={file.name}
      subtitle={joinDetails(
        layout.format && t(`formats.${layout.format}`),
        layout.sheet && t('file.sheet', {name: layout.sheet}),
        t('file.headerRow', {row: layout.headerRow}),
      )}>
      {children}
    </Card>
  );
}
