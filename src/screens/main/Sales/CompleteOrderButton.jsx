import {useTranslation} from 'react-i18next';
import WriteButton from '../../../components/records/WriteButton.jsx';

/** Completes an order of services alone, which the warehouse never sees. */
export default function CompleteOrderButton({
  order: {id, number, version, isHeld},
}) {
  const {t} = useTranslation('pricing', {keyPrefix: 'complete'});
  return (
    <WriteButton
      label={t('action')}
      disabled={isHeld}
      request={{
        url: `/sales-orders/${id}/complete`,
        params: {version},
        expectedValues: {status: 'shipped'},
      }}
      question={{title: t('title', {number}), message: t('message')}}
      successMessage={t('done', {number})}
    />
  );
}
