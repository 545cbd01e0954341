import {IMPORT_CHOICES} from '@aisleworks/domain/features/exchange/importOptions.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppButton from '../../../components/base/AppButton.jsx';
import Card from '../../../components/base/Card.jsx';
import ChoiceDialog from '../../../components/base/ChoiceDialog.jsx';
import useSession from '../../../hooks/session/useSession.js';

/** Asks for the import option `name`, one of IMPORT_CHOICES, and passes `{[name]: choice}` to `onAnswer`. */
export default function QuestionCard({name, value, onAnswer}) {
  const {t} = useTranslation('exchange');
  const {isOnline} = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Card
      tone="warning"
      title={t(`choices.${name}.question`)}
      subtitle={
        value ? t(`choices.${name}.${value}`) : t(`choices.${name}.hint`)
      }
      actions={
        <AppButton
          isCompact
          variant="outline"
          label={t(`choices.${name}.choose`)}
          disabled={!isOnline}
          onPress={() => setIsOpen(true)}
        />
      }>
      {isOpen && (
        <ChoiceDialog
          title={t(`choices.${name}.label`)}
          value={value}
          options={IMPORT_CHOICES[name].map(choice => ({
            value: choice,
            label: t(`choices.${name}.${choice}`),
          }))}
          onChoose={option => onAnswer({[name]: option.value})}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Card>
  );
}
