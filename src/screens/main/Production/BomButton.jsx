import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import useFeatureUsage from '../../../hooks/session/useFeatureUsage.js';

/** Opens the bill of materials of `item`, by default at its released revision. */
export default function BomButton({item, revisionId}) {
  const {t} = useTranslation('production');
  const navigation = useNavigation();
  return (
    useFeatureUsage()('production') && (
      <AppButton
        isCompact
        variant="outline"
        icon="file-tree-outline"
        label={t('bom.title')}
        onPress={() =>
          navigation.push('Bom', {
            itemId: item.id,
            ...(revisionId && {revisionId}),
          })
        }
      />
    )
  );
}
