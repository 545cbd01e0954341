import {StyleSheet, View} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import {metrics} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import Card from '../base/Card.jsx';
import StageTrack from '../base/StageTrack.jsx';
import DetailGrid from '../layout/DetailGrid.jsx';
import RecordLink from './RecordLink.jsx';

/** The first card of a RecordPage, which describes the props. `children` are its rows. */
export default function SummaryCard({
  subject,
  caption,
  badge,
  stages,
  children,
}) {
  const {isWide} = useLayout();
  const track = stages && <StageTrack {...stages} />;
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <RecordLink
            variant={isWide ? 'section' : 'strong'}
            text={subject.value}
            screen={subject.screen}
            params={{id: subject.id}}
          />
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        {isWide && track ? <View style={styles.track}>{track}</View> : null}
        <View>{badge}</View>
      </View>
      {!isWide && track}
      <DetailGrid>{children}</DetailGrid>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: metrics.gap},
  titles: {flex: 1},
  track: {width: '46%', maxWidth: 400},
});
