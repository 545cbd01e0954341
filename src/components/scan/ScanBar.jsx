import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, metrics} from '../../utils/theme.js';
import AppText from '../AppText.jsx';
import Icon from '../Icon.jsx';
import IconButton from '../IconButton.jsx';
import Touchable from '../Touchable.jsx';
import ManualEntryDialog from './ManualEntryDialog.jsx';

/** Says what to scan next and offers the other scan sources. `onPress` makes the prompt a button. */
function ScanBar({prompt, onPress}) {
  const {t} = useTranslation('scan');
  const [isTyping, setIsTyping] = useState(false);
  const Prompt = onPress ? Touchable : View;
  return (
    <View style={styles.bar}>
      <Prompt style={styles.prompt} {...(onPress && {onPress})}>
        <Icon name="barcode-scan" color={colors.onPrimary} />
        <AppText
          variant="strong"
          color={colors.onPrimary}
          numberOfLines={2}
          style={styles.text}>
          {prompt}
        </AppText>
      </Prompt>
      <IconButton
        isFilled
        icon="keyboard-outline"
        label={t('typeCode')}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <ManualEntryDialog prompt={prompt} onClose={() => setIsTyping(false)} />
      )}
    </View>
  );
}

export default memo(ScanBar);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingLeft: 14,
    borderRadius: 12,
    backgroundColor: colors.primary,
  },
  prompt: {
    flex: 1,
    minHeight: metrics.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: {flex: 1},
});
