import {useNavigation} from '@react-navigation/native';
import {compact, upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import WriteButton from '../../../components/records/WriteButton.jsx';
import useRouteBuilder from '../../../hooks/session/useRouteBuilder.js';

export function buildResolveRequest({id}, data) {
  return {url: `/stock-exceptions/${id}/resolve`, data};
}

/** Returns `[labelKey, screen, params]` for each screen that helps to resolve the exception. */
function listLinks({
  kind,
  refType,
  refId,
  refNumber,
  itemId,
  lotOrSerial,
  details,
  transaction,
}) {
  // Among unposted actions, only a count's lines have a `binId`.
  const binId = ['discard', 'lostWork'].includes(kind)
    ? transaction?.lines?.[0]?.binId
    : details.binId;
  return binId
    ? [['count', 'Count', {binId}]]
    : compact([
        lotOrSerial && ['trace', 'Trace', {itemId, lotOrSerial}],
        ['lateWork', 'earlyReceipt', 'discard', 'lostWork'].includes(kind) &&
          !details.isOrderMissing &&
          refNumber && ['order', upperFirst(refType), {id: refId}],
      ]);
}

export default function ExceptionActions({
  exception,
  onDecline,
  onReplaceOrder,
}) {
  const {t} = useTranslation('exceptions');
  const navigation = useNavigation();
  const buildRoute = useRouteBuilder();
  const {kind, actions, refNumber} = exception;
  const propsByAction = {
    approve: {
      successMessage: t('approvedToast', {
        number: refNumber ?? t('unorderedGoods'),
        context: exception.transaction?.type,
      }),
    },
    post: {
      question: {
        title: t('postTitle', {context: kind}),
        message: t('postMessage'),
      },
      successMessage: t('postedToast'),
    },
  };

  function renderAction(action) {
    const props = {
      isCompact: true,
      variant: action === actions[0] ? 'primary' : 'outline',
      label: t(`actions.${action}`, {context: kind}),
    };
    if (action === 'post' && exception.details.isOrderMissing) {
      return (
        <AppButton
          key={action}
          {...props}
          label={t('replacement.open')}
          onPress={() => onReplaceOrder(exception)}
        />
      );
    }
    return action === 'decline' ? (
      <AppButton key={action} {...props} onPress={() => onDecline(exception)} />
    ) : (
      <WriteButton
        key={action}
        {...props}
        {...propsByAction[action]}
        request={buildResolveRequest(exception, {action})}
      />
    );
  }

  return (
    <>
      {listLinks(exception)
        .filter(([, screen]) => buildRoute(screen))
        .map(([labelKey, ...route]) => (
          <AppButton
            key={labelKey}
            isCompact
            variant="outline"
            label={t(`links.${labelKey}`)}
            onPress={() => navigation.navigate(...route)}
          />
        ))}
      {actions.map(renderAction).reverse()}
    </>
  );
}
