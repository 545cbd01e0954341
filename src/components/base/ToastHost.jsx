import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {metrics} from '../../utils/theme.js';
import Notice from './Notice.jsx';

const FOOTER_CLEARANCE = 92;

function ToastNotice({tone, isVisible, text1, props: {onRetry}}) {
  const {t} = useTranslation();
  const action = onRetry && {
    label: t('retry'),
    onPress() {
      Toast.hide();
      onRetry();
    },
  };
  return isVisible ? (
    <Notice
      tone={tone}
      message={text1}
      action={action}
      style={[styles.toast, tone === 'success' && styles.passThrough]}
    />
  ) : null;
}

const TOAST_CONFIG = {
  success: props => <ToastNotice tone="success" {...props} />,
  error: props => <ToastNotice tone="danger" {...props} />,
};

export default function ToastHost() {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      topOffset={top + metrics.gutter}
      bottomOffset={bottom + FOOTER_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  passThrough: {pointerEvents: 'none'},
  toast: {
    width: '92%',
    maxWidth: 460,
    boxShadow: '0 4px 16px rgba(15, 23, 42, 0.25)',
  },
});
