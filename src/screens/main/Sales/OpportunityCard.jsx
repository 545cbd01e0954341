import {OPPORTUNITY_STAGES} from '@aisleworks/domain/features/sales/opportunities.js';
import {useTranslation} from 'react-i18next';
import Badge from '../../../components/base/Badge.jsx';
import Card from '../../../components/base/Card.jsx';
import useMoneyFormatter from '../../../hooks/session/useMoneyFormatter.js';
import useSession from '../../../hooks/session/useSession.js';
import {joinDetails} from '../../../utils/format.js';

const BADGE_PROPS_BY_STATUS = {
  open: {tone: 'info', icon: 'bullseye-arrow'},
  won: {tone: 'success', icon: 'trophy-outline'},
  lost: {tone: 'danger', icon: 'close'},
};

export function OpportunityBadge({opportunity: {stage, status}}) {
  const {t} = useTranslation('sales');
  return (
    <Badge
      label={OPPORTUNITY_STAGES.includes(stage) ? t(`stages.${stage}`) : stage}
      {...BADGE_PROPS_BY_STATUS[status]}
    />
  );
}

export default function OpportunityCard({opportunity, onPress, children}) {
  const {isPermitted} = useSession();
  const formatAmount = useMoneyFormatter();
  const {name, customerName, ownerName, amount} = opportunity;
  return (
    <Card
      title={name}
      subtitle={joinDetails(customerName, isPermitted('audit') && ownerName)}
      trailing={formatAmount(amount)}
      onPress={onPress}>
      <OpportunityBadge opportunity={opportunity} />
      {children}
    </Card>
  );
}
