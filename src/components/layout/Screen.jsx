import {useMemo} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import useLayout, {useWindowSize} from '../../hooks/session/useLayout.js';
import {colors, metrics} from '../../utils/theme.js';
import ButtonRow from '../base/ButtonRow.jsx';
import ApprovalBanner from './ApprovalBanner.jsx';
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
 * A wide window shows `footer` as a toolbar below the header, beside the `summary` element, and
 * `aside` in a column at the left of the content. A narrow window omits both.
 */
export default function Screen({
  title,
  subtitle,
  header,
  toolbar,
  summary,
  aside,
  footer,
  hasList,
  isFullWidth,
  worksOffline,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const {isWide} = useLayout();
  const hasAside = isWide && Boolean(aside);
  const column = isFullWidth || hasAside ? styles.wideColumn : styles.column;
  const {width, height} = useWindowSize();
  const hasSidePanel =
    Boolean(toolbar && hasList) &&
    !isWide &&
    height <= SIDE_PANEL_MAX_HEIGHT &&
    width >= SIDE_PANEL_MIN_WIDTH;
  const hasFooter = Boolean(footer || (isWide && summary)) && !hasSidePanel;
  const hasToolbar = Boolean(toolbar || (isWide && hasFooter)) && !hasSidePanel;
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
      <ApprovalBanner />
      <View role="main" style={[styles.main, isWide && styles.wideMain]}>
        <View
          style={[
            styles.main,
            sideInsets,
            (hasSidePanel || hasAside) && styles.split,
            hasAside && column,
            (isWide || !hasFooter) && {paddingBottom: insets.bottom},
          ]}>
          {hasAside && (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              style={styles.aside}
              contentContainerStyle={[
                styles.toolbar,
                styles.asideContent,
                hasToolbar && styles.belowToolbar,
              ]}>
              {aside}
            </ScrollView>
          )}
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
          {toolbar && !hasSidePanel ? (
            <View
              style={[
                column,
                styles.toolbar,
                isWide && styles.wideToolbar,
                isWide && footer && styles.belowToolbar,
              ]}>
              {toolbar}
            </View>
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
                hasToolbar && styles.belowToolbar,
              ]}>
              {children}
            </ScrollView>
          )}
        </View>
        {hasFooter ? (
          <View
            style={
              isWide
                ? [column, styles.actionBar]
                : [styles.footer, sideInsets, {paddingBottom: insets.bottom}]
            }>
            {isWide && <View style={styles.summary}>{summary}</View>}
            <ButtonRow
              style={
                isWide ? styles.actions : [styles.column, styles.footerRow]
              }>
              {footer}
            </ButtonRow>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  main: {flex: 1},
  split: {flexDirection: 'row'},
  aside: {flexGrow: 0, flexShrink: 0, width: '42%', maxWidth: 460},
  asideContent: {
    flexGrow: 1,
    paddingBottom: metrics.wideGutter,
    paddingRight: 0,
  },
  sidePanel: {
    width: '46%',
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  // The buttons follow the content in the tab order, as they do on a phone.
  wideMain: {
    flexDirection: 'column-reverse',
    paddingHorizontal: metrics.wideGutter - metrics.gutter,
  },
  wideToolbar: {paddingTop: 12},
  actionBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: metrics.gap,
    paddingHorizontal: metrics.gutter,
    paddingTop: 12,
    paddingBottom: 7,
  },
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8},
  actions: {flexShrink: 1, justifyContent: 'flex-end', gap: 8},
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
