import {useMemo} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, metrics} from '../../utils/theme.js';
import ButtonRow from '../base/ButtonRow.jsx';
import {ListStyleContext} from './CardList.jsx';
import OfflineBanner from './OfflineBanner.jsx';
import RejectionBanner from './RejectionBanner.jsx';
import ScreenHeader from './ScreenHeader.jsx';

/** In a window this low and this wide, pinned bars would leave a list no room, so they stand beside it. */
const SIDE_PANEL_MAX_HEIGHT = 500;
const SIDE_PANEL_MIN_WIDTH = 560;

/**
 * The frame of every screen. `toolbar` is pinned above the content and the buttons in `footer` below
 * it. Children scroll, unless `hasList` says that the child is a CardList, which scrolls itself.
 * `worksOffline` selects the offline banner's text. `header` replaces the standard header.
 */
export default function Screen({
  title,
  subtitle,
  header,
  toolbar,
  footer,
  hasList,
  isWide,
  worksOffline,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const column = isWide ? styles.wideColumn : styles.column;
  const {width, height} = useWindowDimensions();
  const hasSidePanel =
    Boolean(toolbar && hasList) &&
    height <= SIDE_PANEL_MAX_HEIGHT &&
    width >= SIDE_PANEL_MIN_WIDTH;
  const hasToolbar = Boolean(toolbar) && !hasSidePanel;
  const hasFooter = Boolean(footer) && !hasSidePanel;
  const listStyle = useMemo(
    () => [
      column,
      hasToolbar ? styles.listBelowToolbar : styles.listBelowHeader,
    ],
    [column, hasToolbar],
  );
  const sideInsets = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header ?? <ScreenHeader title={title} subtitle={subtitle} />}
      <OfflineBanner worksOffline={worksOffline} />
      <RejectionBanner />
      <View
        role="main"
        style={[
          styles.main,
          sideInsets,
          hasSidePanel && styles.split,
          !hasFooter && {paddingBottom: insets.bottom},
        ]}>
        {hasSidePanel && (
          <View style={styles.sidePanel}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.toolbar}>
              {toolbar}
            </ScrollView>
            {footer ? (
              <ButtonRow style={styles.footerRow}>{footer}</ButtonRow>
            ) : null}
          </View>
        )}
        {hasToolbar ? (
          <View style={[column, styles.toolbar]}>{toolbar}</View>
        ) : null}
        {hasList ? (
          <ListStyleContext value={listStyle}>{children}</ListStyleContext>
        ) : (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              column,
              styles.content,
              toolbar && styles.belowToolbar,
            ]}>
            {children}
          </ScrollView>
        )}
      </View>
      {hasFooter ? (
        <View
          style={[styles.footer, sideInsets, {paddingBottom: insets.bottom}]}>
          <ButtonRow style={[styles.column, styles.footerRow]}>
            {footer}
          </ButtonRow>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  main: {flex: 1},
  split: {flexDirection: 'row'},
  sidePanel: {
    width: '46%',
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  column: {width: '100%', maxWidth: metrics.contentWidth, alignSelf: 'center'},
  wideColumn: {
    width: '100%',
    maxWidth: metrics.wideContentWidth,
    alignSelf: 'center',
  },
  toolbar: {
    paddingHorizontal: metrics.gutter,
    paddingTop: metrics.gutter,
    paddingBottom: metrics.gap / 2,
    gap: metrics.gap,
  },
  content: {flexGrow: 1, padding: metrics.gutter, gap: metrics.gap},
  listBelowHeader: {paddingTop: metrics.gutter - metrics.gap / 2},
  listBelowToolbar: {paddingTop: 0},
  belowToolbar: {paddingTop: metrics.gap / 2},
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerRow: {paddingHorizontal: metrics.gutter, paddingVertical: 12},
});
