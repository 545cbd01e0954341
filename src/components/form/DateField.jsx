import {dateField} from '@aisleworks/domain/common/fields.js';
import dayjs from 'dayjs';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Calendar, en, registerTranslation} from 'react-native-paper-dates';
import useFormField from '../../hooks/records/useFormField.js';
import useServices from '../../hooks/session/useServices.js';
import {formatDate, parseTypedDate} from '../../utils/format.js';
import AppDialog from '../base/AppDialog.jsx';
import IconButton from '../base/IconButton.jsx';
import ParsedTextField from './ParsedTextField.jsx';

registerTranslation('en', en);

/** A calendar date, typed or chosen. The form holds it as YYYY-MM-DD. */
export default function DateField({name, label, ...props}) {
  const {t} = useTranslation();
  const {value, setValue} = useFormField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isValid = dateField.safeParse(value).success;
  const {releaseInputFocus} = useServices().platform;

  // The calendar's own scroll views take no keyboardShouldPersistTaps.
  useEffect(
    () => (isPickerOpen ? releaseInputFocus?.() : undefined),
    [isPickerOpen, releaseInputFocus],
  );

  function handleChoice({date}) {
    setIsPickerOpen(false);
    setValue(date ? dayjs(date).format('YYYY-MM-DD') : null);
  }

  return (
    <>
      <ParsedTextField
        name={name}
        label={label}
        placeholder={t('form.datePlaceholder')}
        parse={parseTypedDate}
        format={isValid ? formatDate : String}
        trailing={
          <IconButton
            icon="calendar-outline"
            label={t('form.openCalendar')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        {...props}
      />
      {isPickerOpen && (
        <AppDialog hasList title={label} onClose={() => setIsPickerOpen(false)}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={isValid ? dayjs(value).toDate() : undefined}
              onChange={handleChoice}
            />
          </ScrollView>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -20},
  // The height of a month with six weeks.
  calendar: {height: 440, paddingHorizontal: 4},
});
