import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import IconButton from '../base/IconButton.jsx';
import HeaderBackground from './HeaderBackground.jsx';
import ModuleSlot from './ModuleSlot.jsx';

/** The header of a wide window: the title, `children`, then the modules' `headerItems`. */
export default function WideHeader({title, subtitle, onBack, children}) {
  const {t} = useTranslation();
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  // Names the browser's tab and history entry.
  useEffect(() => navigation.setOptions({title}), [navigation, title]);
  return (
    <HeaderBackground>
      <View style={styles.row}>
        {onBack ? (
          <IconButton
            icon="arrow-left"
            label={t('back')}
            color={colors.onPrimary}
            onPress={onBack}
          />
        ) : null}
        <View style={[styles.titles, !onBack && styles.indented]}>
          <AppText
            role="heading"
            variant="section"
            color={colors.onPrimary}
            numberOfLines={1}
            style={styles.title}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              color={colors.onPrimaryMuted}
              numberOfLines={1}
              style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
        {isFocused && <ModuleSlot name="headerItems" />}
      </View>
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
  },
  titles: {flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: 12},
  indented: {paddingLeft: 8},
  title: {flexShrink: 1},
  subtitle: {flex: 1},
});
