import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, tones} from '../../utils/theme.js';
import AppText from './AppText.jsx';
import Icon from './Icon.jsx';

function getStageIcon(index, currentIndex, lastIndex) {
  if (index > currentIndex) {
    return {name: 'circle-outline', color: colors.fieldBorder};
  }
  return index < currentIndex || index === lastIndex
    ? {name: 'check-circle', color: tones.success.text}
    : {name: 'record-circle-outline'};
}

/**
 * Shows every stage of a document. `stages` are status keys in order; a `current` status that is not
 * among them, such as `cancelled`, marks none as reached.
 */
export default function StageTrack({stages, current}) {
  const {t} = useTranslation();
  const currentIndex = stages.indexOf(current);
  const lastIndex = stages.length - 1;
  const getConnectorStyle = endIndex => [
    styles.connector,
    endIndex <= currentIndex && styles.reached,
    (endIndex === 0 || endIndex > lastIndex) && styles.hidden,
  ];
  // The status badge beside the track gives screen readers the same information.
  return (
    <View aria-hidden style={styles.row}>
      {stages.map((stage, index) => (
        <View key={stage} style={styles.stage}>
          <View style={styles.marker}>
            <View style={getConnectorStyle(index)} />
            <Icon size={18} {...getStageIcon(index, currentIndex, lastIndex)} />
            <View style={getConnectorStyle(index + 1)} />
          </View>
          <AppText
            variant="label"
            color={index === currentIndex ? colors.text : undefined}
            style={styles.label}>
            {t(`status.${stage}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  stage: {flex: 1, gap: 2},
  marker: {flexDirection: 'row', alignItems: 'center'},
  connector: {flex: 1, height: 2, backgroundColor: colors.border},
  reached: {backgroundColor: tones.success.accent},
  hidden: {opacity: 0},
  label: {fontSize: 11, textAlign: 'center'},
});
