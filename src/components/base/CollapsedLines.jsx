import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from './AppButton.jsx';

const INITIAL_LINE_COUNT = 4;
const LINE_COUNT_STEP = 50;

/** Renders the first of a card's `lines`, and more in steps, because a transaction can have 2,000. */
export default function CollapsedLines({lines, renderLine}) {
  const {t} = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_LINE_COUNT);
  const hiddenCount = lines.length - visibleCount;
  return (
    <>
      {lines.slice(0, visibleCount).map((line, index) => (
        <Fragment key={index}>{renderLine(line)}</Fragment>
      ))}
      {hiddenCount > 0 && (
        <AppButton
          isCompact
          variant="text"
          label={t('lines.more', {count: hiddenCount})}
          onPress={() => setVisibleCount(visibleCount + LINE_COUNT_STEP)}
        />
      )}
    </>
  );
}
