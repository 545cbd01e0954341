import {StackActions} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useRouteBuilder from '../../hooks/session/useRouteBuilder.js';
import {metrics, tones} from '../../utils/theme.js';
import AppLink from '../base/AppLink.jsx';
import AppText from '../base/AppText.jsx';
import Icon from '../base/Icon.jsx';

/** `text` as a link to `screen`, or as plain text when the user may not open that screen. */
export default function RecordLink({text, screen, params, ...textProps}) {
  const {isDense} = useLayout();
  const route = useRouteBuilder()(screen, params);
  return route ? (
    <AppLink
      route={route}
      action={StackActions.push(...route)}
      style={[styles.link, !isDense && styles.touchTarget]}>
      <AppText color={tones.info.text} style={styles.text} {...textProps}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={16} color={tones.info.text} />
    </AppLink>
  ) : (
    <AppText {...textProps}>{text}</AppText>
  );
}

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  touchTarget: {minWidth: metrics.touchTarget, minHeight: metrics.touchTarget},
  text: {flexShrink: 1, fontWeight: '700'},
});
