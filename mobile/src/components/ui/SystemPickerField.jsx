import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import Button from './Button';
import PickerButton from './PickerButton';
import Sheet from './Sheet';

/**
 * Opens the system's date or time picker: a dialog on Android, a sheet on iOS. It picks in UTC,
 * so that the phone's zone and its clock changes cannot shift a plain date or time.
 */
export default function SystemPickerField({ mode, date, onPick, ...button }) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(null);
  const picker = { mode, timeZoneName: 'UTC', minuteInterval: 5 };

  function open() {
    if (Platform.OS !== 'android') return setDraft(date);
    DateTimePickerAndroid.open({
      ...picker,
      value: date,
      onValueChange: (_, picked) => onPick(picked),
    });
  }

  function finish() {
    setDraft(null);
    onPick(draft);
  }

  return (
    <>
      <PickerButton {...button} onPress={open} />
      {draft && (
        <Sheet
          title={button.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t('common:done')} onPress={finish} />}
        >
          <DateTimePicker
            {...picker}
            testID="system-picker"
            value={draft}
            onValueChange={(_, picked) => setDraft(picked)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language}
            themeVariant="light"
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
