import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import AppText from '../../../components/base/AppText.jsx';
import IconButton from '../../../components/base/IconButton.jsx';
import FieldFrame from '../../../components/form/FieldFrame.jsx';
import useServices from '../../../hooks/session/useServices.js';
import {colors} from '../../../utils/theme.js';
import {showSuccessToast} from '../../../utils/toasts.js';

export default function CopyableText({label, text}) {
  const {t} = useTranslation('integrations');
  const {platform} = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function copyText() {
    setHasFailed(false);
    platform.copyText(text).then(
      () => showSuccessToast(t('copied')),
      () => setHasFailed(true),
    );
  }

  return (
    <FieldFrame label={label} error={hasFailed && t('copyFailed')}>
      <View style={styles.box}>
        <AppText selectable style={styles.text}>
          {text}
        </AppText>
        <IconButton
          icon="content-copy"
          label={t('copy', {label})}
          onPress={copyText}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    paddingLeft: 12,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  text: {
    flex: 1,
    alignSelf: 'center',
    paddingVertical: 12,
    fontSize: 13,
    fontFamily: Platform.select({ios: 'Menlo', default: 'monospace'}),
  },
});
