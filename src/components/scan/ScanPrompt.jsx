import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import useOpeningLabel from './useOpeningLabel.js';

/** The scan bar's text: `prompt`, or the scanned record while its screen is being opened. */
export default function ScanPrompt({prompt}) {
  const {t} = useTranslation('scan');
  const label = useOpeningLabel();
  return (
    <AppText
      variant="strong"
      color={colors.onPrimary}
      aria-live="polite"
      numberOfLines={label ? 2 : 3}
      style={styles.text}>
      {label ? t('opening', {label}) : prompt}
    </AppText>
  );
}

const styles = StyleSheet.create({text: {flex: 1}});
