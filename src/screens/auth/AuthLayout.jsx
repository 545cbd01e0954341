import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import AppText from '../../components/base/AppText.jsx';
import Card from '../../components/base/Card.jsx';
import Logo from '../../components/base/Logo.jsx';
import HeaderBackground from '../../components/layout/HeaderBackground.jsx';
import {
  useLayoutForWidth,
  useWindowSize,
} from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';

export default function AuthLayout({title, children}) {
  const {t} = useTranslation('auth');
  const {isWide} = useLayoutForWidth(useWindowSize().width);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={isWide && styles.halves}>
        <HeaderBackground style={isWide && styles.half}>
          <View style={styles.brand}>
            <Logo size={isWide ? 112 : 72} />
            <AppText
              role="heading"
              variant={isWide ? 'display' : 'title'}
              color={colors.onPrimary}>
              {t('common:appName')}
            </AppText>
            <AppText color={colors.onPrimaryMuted}>{t('tagline')}</AppText>
          </View>
        </HeaderBackground>
        <View
          role="main"
          style={isWide ? styles.half : [styles.column, styles.overlapping]}>
          <Card style={[styles.card, isWide && styles.column]}>
            <AppText role="heading" aria-level={2} variant="section">
              {title}
            </AppText>
            {children}
          </Card>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  brand: {alignItems: 'center', gap: 8, paddingTop: 48, paddingBottom: 72},
  column: {
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
  },
  overlapping: {zIndex: 2, marginTop: -56, padding: metrics.gutter},
  halves: {flexGrow: 1, flexDirection: 'row'},
  half: {flex: 1, justifyContent: 'center'},
  card: {padding: 8},
});
