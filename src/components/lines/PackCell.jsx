import {formatLineQty} from '@aisleworks/domain/common/packs.js';
import {changeLinePack} from '@aisleworks/domain/features/pricing/editedLines.js';
import {useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import useLayout from '../../hooks/session/useLayout.js';
import useWarehouse from '../../hooks/session/useWarehouse.js';
import {colors, metrics} from '../../utils/theme.js';
import AppText from '../base/AppText.jsx';
import ChoiceDialog from '../base/ChoiceDialog.jsx';
import Icon from '../base/Icon.jsx';
import Touchable from '../base/Touchable.jsx';
import {LineChangeContext} from './lineContexts.js';

/** The unit of an edited line, which opens a choice of its item's packs. */
export default function PackCell({line, fieldNames}) {
  const {t} = useTranslation('pricing');
  const {isWide, isDense} = useLayout();
  const changeLine = useContext(LineChangeContext);
  const packs = useWarehouse().state.get('items', line.itemId)?.packs ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const {packName = null, packQty, uom, [fieldNames.qty]: qty} = line;
  const text =
    packName && qty >= packQty ? formatLineQty(qty, line) : (packName ?? uom);
  if (!packName && packs.length === 0) {
    return isWide && <AppText numberOfLines={1}>{uom}</AppText>;
  }

  return (
    <>
      <Touchable
        aria-label={t('packs.change', {text})}
        style={[styles.button, !isDense && styles.touchTarget]}
        onPress={() => setIsOpen(true)}>
        <AppText numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          title={line.itemName}
          value={packName}
          options={[
            {value: null, label: uom},
            ...packs.map(pack => ({
              pack,
              value: pack.name,
              label: pack.name,
              description: formatLineQty(pack.qty, {uom}),
            })),
          ]}
          onChoose={({pack}) =>
            changeLine(line.id, current =>
              changeLinePack(current, pack, fieldNames),
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: 2},
  touchTarget: {minHeight: metrics.touchTarget, minWidth: metrics.touchTarget},
  text: {flexShrink: 1},
});
