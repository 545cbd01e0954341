import {useTranslation} from 'react-i18next';
import AppButton from '../base/AppButton.jsx';
import AppText from '../base/AppText.jsx';
import RecordTable from '../lists/RecordTable.jsx';

/**
 * A RecordTable of a `usePagedList` `query`, with its loading, error and next-page states.
 * With `isOptional`, it appears only with records or an error.
 */
export default function QueryTable({
  query,
  isOptional,
  emptyMessage,
  footer,
  ...tableProps
}) {
  const {t} = useTranslation();
  const {data, error, hasNextPage} = query;
  if (isOptional && !error && !data?.length) {
    return null;
  }
  const statusMessage = error
    ? t(error.status === 0 ? 'needsConnection' : 'loadFailed')
    : t('loading');
  const buttonProps = error
    ? {label: t('retry'), onPress: query.refetch}
    : hasNextPage && {label: t('showMore'), onPress: query.loadNextPage};
  return (
    <RecordTable
      records={data ?? []}
      initialRowCount={Infinity}
      emptyMessage={data ? emptyMessage : statusMessage}
      footer={
        buttonProps ? (
          <>
            {error && data ? (
              <AppText variant="caption">{statusMessage}</AppText>
            ) : null}
            <AppButton isCompact variant="outline" {...buttonProps} />
          </>
        ) : (
          footer
        )
      }
      {...tableProps}
    />
  );
}
