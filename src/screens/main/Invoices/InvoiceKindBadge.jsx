import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';

const KIND_STYLES = {
  invoice: {tone: 'info', icon: 'invoice-text-outline'},
  creditNote: {tone: 'warning', icon: 'undo'},
};

export default function InvoiceKindBadge({kind}) {
  const {t} = useTranslation('invoices');
  return <Badge {...KIND_STYLES[kind]} label={t(`kinds.${kind}`)} />;
}
