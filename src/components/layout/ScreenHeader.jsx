import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {colors} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import IconButton from '../base/IconButton.jsx';
import HeaderBackground from './HeaderBackground.jsx';
import WideHeader from './WideHeader.jsx';

function ScreenHeader({title, subtitle}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isWide} = useLayout();
  return isWide ? (
    <WideHeader title={title} subtitle={subtitle} onBack={navigation.goBack} />
  ) : (
    <HeaderBackground>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={t('back')}
          color={colors.onPrimary}
          onPress={navigation.goBack}
        />
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="section"
            color={colors.onPrimary}
            numberOfLines={1}
            style={styles.text}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color={colors.onPrimaryMuted}
              numberOfLines={1}
              style={styles.text}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <IconButton
          icon="home-outline"
          label={t('home')}
          color={colors.onPrimary}
          onPress={() => navigation.popTo('Home')}
        />
      </View>
    </HeaderBackground>
  );
}

export default memo(ScreenHeader);

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  titles: {flex: 1},
  text: {textAlign: 'center'},
});
