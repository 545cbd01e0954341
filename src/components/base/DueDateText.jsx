import {useTranslation} from 'react-i18next';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {formatDate} from '../../utils/format.js';
import {tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';

/** The due date of open work, marked when it has passed. */
export default function DueDateText({date}) {
  const {t} = useTranslation();
  const isLate = date < useWarehouse().today;
  return date ? (
    <AppText variant="caption" color={isLate ? tones.danger.text : undefined}>
      {t(isLate ? 'lateSince' : 'dueOn', {date: formatDate(date)})}
    </AppText>
  ) : null;
}
